ego: |
  Ego Mārcus sum, et hīc Fīdus sedet.
  Ich bin Marcus, und hier sitzt Fidus.
  I am Marcus, and here sits Fidus.
tu: |
  Ego aquam portō, sed tū sedēs et spectās!
  Ich trage Wasser, aber du sitzt da und schaust zu!
  I am carrying water, but you sit and watch!
inquit: |
  "Lupōs", inquit Iūlia, "nōn timeō."
  "Wölfe", sagt Julia, "fürchte ich nicht."
  "I am not afraid of wolves," says Julia.
gaudere: |
  Dōna vidēmus et gaudēmus.
  Wir sehen die Geschenke und freuen uns.
  We see the gifts and are glad.
nunc: |
  Nunc rīdētis, sed magister iam intrat!
  Jetzt lacht ihr, aber der Lehrer kommt schon herein!
  You are laughing now, but the teacher is already coming in!
filius: |
  Lūcius fīlium vocat, sed Mārcus nōn respondet.
  Lucius ruft seinen Sohn, aber Marcus antwortet nicht.
  Lucius calls his son, but Marcus does not answer.
filia: |
  "Fīliam habeō", inquit Cornēlia. "Iūlia est."
  "Ich habe eine Tochter", sagt Cornelia. "Es ist Julia."
  "I have a daughter," says Cornelia. "She is Julia."
rogare: |
  Magister puerōs rogat, sed puerī tacent.
  Der Lehrer fragt die Jungen, aber die Jungen schweigen.
  The teacher asks the boys, but the boys are silent.
respondere: |
  Nunc ego rogō, tū respondēs.
  Jetzt frage ich, du antwortest.
  Now I ask and you answer.
nam: |
  Properō, nam amīcī iam exspectant.
  Ich beeile mich, denn meine Freunde warten schon.
  I am hurrying, for my friends are already waiting.
debere: |
  Servī sumus: labōrāre dēbēmus.
  Wir sind Sklaven: Wir müssen arbeiten.
  We are slaves: we must work.
manere: |
  Tū in oppidum properās, ego hīc maneō.
  Du eilst in die Stadt, ich bleibe hier.
  You are hurrying into town; I am staying here.
hodie: |
  Hodiē nōn labōrāmus, sed per agrōs ambulāmus.
  Heute arbeiten wir nicht, sondern spazieren durch die Felder.
  Today we are not working but walking through the fields.
itaque: |
  Equum nōn habeō; itaque ambulō.
  Ich habe kein Pferd; deshalb gehe ich zu Fuß.
  I have no horse, and so I walk.
neque: |
  Agnus lupum spectat neque timet.
  Das Lamm schaut den Wolf an und fürchtet sich nicht.
  The lamb looks at the wolf and is not afraid.
fabula: |
  Librōs amō, nam ibi fābulae sunt.
  Ich liebe Bücher, denn darin stehen Geschichten.
  I love books, for there are stories in them.
narrare: |
  Nauta fābulam nārrat; puerī sedent et tacent.
  Der Seemann erzählt eine Geschichte; die Jungen sitzen da und schweigen.
  The sailor tells a story; the boys sit and are silent.
verbum: |
  Fīdus verba nōn habet; itaque lātrat.
  Fidus hat keine Worte; deshalb bellt er.
  Fidus has no words, and so he barks.
saepe: |
  Saepe ad portam stāmus et equōs spectāmus.
  Oft stehen wir am Tor und betrachten die Pferde.
  We often stand at the gate and watch the horses.
semper: |
  Tū semper rīdēs, semper gaudēs.
  Du lachst immer, du freust dich immer.
  You are always laughing, always glad.
