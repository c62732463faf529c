title: Cerēs et Prōserpina | Ceres und Proserpina | Ceres and Proserpina
sentences: |
  Prōserpina(nom), Cereris fīlia, in Siciliā per prātum(acc) ambulābat et flōrēs(acc) carpēbat.
  Proserpina, die Tochter der Ceres, ging auf Sizilien über eine Wiese und pflückte Blumen.
  Proserpina, the daughter of Ceres, was walking through a meadow in Sicily and picking flowers.

  Subitō Plūtō, rēx īnferōrum, quī(qui nom sg) amōre captus erat, virginem invītam sub terram abdūxit.
  Plötzlich entführte Pluto, der König der Unterwelt, der von Liebe ergriffen worden war, die junge Frau gegen ihren Willen unter die Erde.
  Suddenly Pluto, the king of the underworld, who had been seized by love, carried the young woman off beneath the earth against her will.

  Māter maesta(nom f) fīliam ubīque requīrēbat neque quiēscēbat, quamquam fessa(nom f) erat.
  Die traurige Mutter suchte ihre Tochter überall und ruhte nicht, obwohl sie müde war.
  The sad mother searched for her daughter everywhere and did not rest, although she was tired.

  Tandem ex Sōle, quī(qui nom sg) omnia(acc) videt, cognōvit eam ā Plūtōne raptam et in mātrimōnium(acc) ductam esse.
  Endlich erfuhr sie vom Sonnengott, der alles sieht, dass die Tochter von Pluto geraubt und zur Frau genommen worden war.
  At last she learnt from the Sun, who sees everything, that the girl had been seized by Pluto and taken in marriage.

  Tum dea īrāta(nom f) frūgēs(acc) crēscere vetuit: sēmina(nom), quae(qui nom pl n) humō(abl) tēcta(tegere nom n) erant, periērunt.
  Da verbot die zornige Göttin den Feldfrüchten zu wachsen: Die Samen, die mit Erde bedeckt worden waren, gingen zugrunde.
  Then the angry goddess forbade the crops to grow: the seeds that had been covered with soil perished.

  Iuppiter(nom), ubi(ubi-when) hominēs(acc) famē premī vīdit, Cererem arcessīvit.
  Sobald Jupiter sah, dass die Menschen vom Hunger gequält wurden, rief er Ceres herbei.
  As soon as Jupiter saw that mankind was being crushed by hunger, he summoned Ceres.

  "Nisi fīlia mihi reddita(nom f) erit", inquit dea, "terra nihil(acc) pariet."
  "Wenn mir meine Tochter nicht zurückgegeben wird", sagte die Göttin, "wird die Erde nichts hervorbringen."
  "Unless my daughter is given back to me," said the goddess, "the earth will bring forth nothing."

  Iuppiter respondit: "Redīre eī(dat f) permittam, sī apud īnferōs nūllum(acc m) cibum tetigit."
  Jupiter antwortete: "Ich werde ihr erlauben zurückzukehren, wenn sie in der Unterwelt keine Speise angerührt hat."
  Jupiter replied, "I shall allow her to return if she has touched no food in the underworld."

  At Prōserpina iam pauca(acc) sēmina(acc) ēderat ē mālō(abl) Pūnicō(abl n), quod(qui nom) eī(dat f) ā Plūtōne datum(nom) erat.
  Doch Proserpina hatte schon ein paar Kerne aus einem Granatapfel gegessen, der ihr von Pluto gegeben worden war.
  But Proserpina had already eaten a few seeds from a pomegranate that had been given to her by Pluto.

  Itaque Iuppiter annum dīvīsit: partem mēnsium mātrī, partem marītō(dat) concessit.
  Deshalb teilte Jupiter das Jahr: Einen Teil der Monate gestand er der Mutter zu, einen Teil dem Ehemann.
  And so Jupiter divided the year: he granted some of the months to her mother and some to her husband.

  Cerēs(nom), simulatque fīliam ā Mercuriō(abl) ē tenebrīs(abl) ēductam esse audīvit, agrīs(dat) frūgēs(acc) reddidit.
  Sobald Ceres hörte, dass ihre Tochter von Merkur aus der Finsternis herausgeführt worden war, gab sie den Feldern die Früchte zurück.
  As soon as Ceres heard that her daughter had been led out of the darkness by Mercury, she gave the fields back their crops.

  Etiam nunc autumnō(abl), cum(cum-when) Prōserpina ad īnferōs abit, folia(nom) cadunt; vēre autem, cum(cum-when) ad mātrem redit, prāta(nom) flōribus(abl) complentur.
  Auch jetzt noch fallen im Herbst, wenn Proserpina in die Unterwelt fortgeht, die Blätter; im Frühling aber, wenn sie zur Mutter zurückkehrt, füllen sich die Wiesen mit Blumen.
  Even now the leaves fall in autumn, when Proserpina goes away to the underworld; but in spring, when she returns to her mother, the meadows fill with flowers.
questions: |
  Von wem erfährt Ceres, was geschehen ist? | From whom does Ceres learn what has happened?
  - Vom Götterboten | From the messenger of the gods
  - Vom Göttervater | From the father of the gods
  + Vom Sonnengott | From the god of the sun

  Warum greift Jupiter ein? | Why does Jupiter step in?
  + Die Menschen leiden Hunger | People are going hungry
  - Proserpina ruft ihn zu Hilfe | Proserpina calls to him for help
  - Pluto beklagt sich über Ceres | Pluto complains about Ceres

  Warum darf Proserpina nicht für immer zurückkehren? | Why may Proserpina not come back for good?
  - Sie hat heilige Blumen gepflückt | She has picked sacred flowers
  + Sie hat bei Pluto etwas gegessen | She has eaten in Pluto's realm
  - Sie hat Pluto ihr Wort gegeben | She has given Pluto her word
