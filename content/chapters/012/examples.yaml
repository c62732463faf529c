scribere: |
  Iūlia verba magistrī in tabulā scrībit.
  Julia schreibt die Worte des Lehrers auf ihre Tafel.
  Julia writes the teacher's words on her tablet.
legere: |
  Hodiē fābulam dē lupō et agnō legimus.
  Heute lesen wir die Geschichte vom Wolf und vom Lamm.
  Today we are reading the story of the wolf and the lamb.
discipulus: |
  Magister intrat, et discipulī statim tacent.
  Der Lehrer tritt ein, und die Schüler schweigen sofort.
  The teacher enters, and the pupils are silent at once.
littera: |
  In portā templī litterās magnās vidēmus.
  Auf dem Tor des Tempels sehen wir große Buchstaben.
  We see large letters on the gate of the temple.
tabula: |
  Servus tabulam librōsque puerī portat.
  Der Sklave trägt die Tafel und die Bücher des Jungen.
  The slave carries the boy's writing tablet and books.

dicere: |
  Mārcus "Salvē!" dīcit, Fīdus autem lātrat.
  Marcus sagt "Hallo!", Fidus aber bellt.
  Marcus says "Hello!", but Fidus barks.
discere: |
  Nōn magistrō, sed vītae discitis.
  Ihr lernt nicht für den Lehrer, sondern für das Leben.
  You learn not for the teacher, but for life.
docere: |
  Iūlia Fīdum pārēre docet, sed frūstrā.
  Julia lehrt Fidus zu gehorchen, aber vergeblich.
  Julia is teaching Fidus to obey, but in vain.
ludus: |
  Lūdus prope forum est; itaque discipulī turbam audiunt.
  Die Schule ist nahe beim Forum; deshalb hören die Schüler die Menschenmenge.
  The school is near the forum, and so the pupils hear the crowd.
bene: |
  Magister laetus est, quod tam bene legis.
  Der Lehrer ist froh, weil du so gut liest.
  The teacher is happy because you read so well.

currere: |
  Curre, Fīde, coquus īrātus venit!
  Lauf, Fidus, der zornige Koch kommt!
  Run, Fidus, the angry cook is coming!
ludere: |
  Post cēnam in hortō cum catulō lūdimus.
  Nach dem Essen spielen wir im Garten mit dem Welpen.
  After dinner we play with the puppy in the garden.
mittere: |
  Iuppiter Mercurium in terram mittit.
  Jupiter schickt Merkur auf die Erde.
  Jupiter sends Mercury to earth.
hora: |
  Quam longae sunt hōrae in lūdō!
  Wie lang sind die Stunden in der Schule!
  How long the hours are at school!
dum: |
  Dum coquus dormit, Fīdus cēnam cūstōdit.
  Während der Koch schläft, bewacht Fidus das Essen.
  While the cook is sleeping, Fidus guards the dinner.

agere: |
  Quid in hortō meō agitis, puerī?
  Was tut ihr in meinem Garten, Jungen?
  What are you doing in my garden, boys?
ducere: |
  Agricola taurum magnum per vīcum dūcit.
  Der Bauer führt einen großen Stier durch das Dorf.
  The farmer leads a big bull through the village.
ponere: |
  Pōne pōcula in mēnsā, Syra!
  Stell die Becher auf den Tisch, Syra!
  Put the cups on the table, Syra!
relinquere: |
  Nautae īnsulam relinquunt, quia ventus bonus est.
  Die Seeleute verlassen die Insel, weil der Wind gut ist.
  The sailors leave the island because the wind is good.
inter: |
  Inter vīcum et silvam rīvus parvus est.
  Zwischen dem Dorf und dem Wald ist ein kleiner Bach.
  Between the village and the wood there is a small stream.

petere: |
  Multī agricolae hodiē oppidum petunt.
  Viele Bauern suchen heute die Stadt auf.
  Many farmers are making for the town today.
quaerere: |
  Magister librum quaerit; Fīdus autem in librō dormit.
  Der Lehrer sucht sein Buch; Fidus aber schläft auf dem Buch.
  The teacher is looking for his book, but Fidus is sleeping on the book.
credere: |
  Cūr lupō crēdis, agne stulte?
  Warum glaubst du dem Wolf, du dummes Lamm?
  Why do you believe the wolf, you foolish lamb?
intellegere: |
  Nautae Graecī verba mea nōn intellegunt.
  Die griechischen Seeleute verstehen meine Worte nicht.
  The Greek sailors do not understand my words.
male: |
  Male dormiō, quod rānae numquam tacent.
  Ich schlafe schlecht, weil die Frösche nie still sind.
  I sleep badly because the frogs are never quiet.
