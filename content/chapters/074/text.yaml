title: Arachnē et Minerva | Arachne und Minerva | Arachne and Minerva
sentences: |
  Arachnē(nom), puella(nom) pauper(nom f), lānam tam bene texēbat, ut etiam nymphae(nom) artificia(acc) eius(f) admīrārentur.
  Arachne, ein armes Mädchen, webte Wolle so gut, dass sogar die Nymphen ihre Kunstwerke bewunderten.
  Arachne, a poor girl, wove wool so well that even the nymphs admired her works of art.

  Omnēs(nom m) arbitrābantur eam(is) ā Minervā ipsā doctam(docere) esse.
  Alle meinten, sie sei von Minerva selbst unterrichtet worden.
  Everyone thought that she had been taught by Minerva herself.

  Illa(f) autem glōriābātur: "Nēminem imitor, perītior(nom f) sum quam(quam) dea(nom). Veniat et mēcum certet!"
  Sie aber prahlte: "Ich ahme niemanden nach, ich bin geschickter als die Göttin. Sie soll kommen und sich mit mir messen!"
  But she would boast, "I imitate nobody; I am more skilled than the goddess. Let her come and compete with me!"

  Quae(qui acc) cum(cum-when) audīvisset, Minerva(nom) fōrmam anūs(gen) sūmpsit et puellam hortāta(nom f) est:
  Als Minerva das gehört hatte, nahm sie die Gestalt einer alten Frau an und ermahnte das Mädchen:
  When Minerva had heard this, she took the form of an old woman and urged the girl:

  "Verēre deōs, fatēre tē(acc) errāvisse, veniam(venia) precāre!"
  "Fürchte die Götter, gib zu, dass du dich geirrt hast, und bitte um Verzeihung!"
  "Fear the gods, admit that you were wrong, and beg for pardon!"

  At Arachnē(nom) "Minervam nōn vereor", inquit, "sed mīror, cūr tam diū morētur."
  Doch Arachne sagte: "Ich fürchte Minerva nicht, aber ich frage mich, warum sie so lange zögert."
  But Arachne said, "I do not fear Minerva, but I wonder why she is delaying so long."

  "Adsum!" exclāmāvit dea(nom) et vēram faciem ostendit(perf); nymphae(nom) genua(acc) flexērunt, sōla(nom f) Arachnē(nom) nōn territa(nom f) est.
  "Ich bin da!", rief die Göttin und zeigte ihre wahre Gestalt; die Nymphen beugten die Knie, nur Arachne ließ sich nicht erschrecken.
  "I am here!" cried the goddess, and showed her true form; the nymphs bent their knees, and Arachne alone was not frightened.

  Statim ambae texere incēpērunt: in opere Minervae(gen) maiestās(nom) deōrum appārēbat, in opere puellae(gen) dolī(nom) et vitia(nom) eōrum(m).
  Sofort begannen beide zu weben: In Minervas Werk zeigte sich die Erhabenheit der Götter, im Werk des Mädchens zeigten sich deren Listen und Fehler.
  At once they both began to weave: in Minerva's work appeared the majesty of the gods, and in the girl's work their tricks and faults.

  Dea(nom) opus(acc) puellae(gen) diū intuita(nom f) est; errōrem invenīre cōnābātur, sed nūllum(m) invēnit.
  Die Göttin betrachtete das Werk des Mädchens lange; sie versuchte, einen Fehler zu finden, fand aber keinen.
  The goddess gazed at the girl's work for a long time; she kept trying to find a mistake, but found none.

  Cum(cum-when) tamen cōnfitērī nōllet puellam sibi(sg) parem(par f) esse, īrāta(nom f) artificium(acc) scidit.
  Weil sie dennoch nicht eingestehen wollte, dass das Mädchen ihr ebenbürtig war, zerriss sie zornig das Kunstwerk.
  Yet since she did not want to admit that the girl was her equal, she angrily tore up the work of art.

  Tum Arachnē(nom) adeō(adeo) doluit, ut dea(nom) ipsa(f) misericordiā movērētur.
  Da litt Arachne so sehr, dass die Göttin selbst von Mitleid bewegt wurde.
  Then Arachne grieved so much that the goddess herself was moved by pity.

  "Poenās dabis", inquit, "sed vīvēs et semper texēs: hoc(acc) tibi polliceor."
  "Du wirst büßen", sagte sie, "aber du wirst leben und immer weben: Das verspreche ich dir."
  "You will pay the penalty," she said, "but you will live and you will always weave: this I promise you."

  Prōtinus corpus(nom) puellae(gen) contractum(nom) est, digitī(nom) in pedēs(pes) tenuēs(acc m) mūtātī(nom) sunt.
  Sogleich zog sich der Körper des Mädchens zusammen, und ihre Finger wurden in dünne Beine verwandelt.
  Immediately the girl's body shrank, and her fingers were changed into thin legs.

  Nunc arānea(nom) est: in angulīs occultē(occulte) texit(texere), neque iam hominēs(nom) artem eius(f) admīrantur.
  Jetzt ist sie eine Spinne: Sie webt heimlich in den Ecken, und die Menschen bewundern ihre Kunst nicht mehr.
  Now she is a spider: she weaves secretly in corners, and people no longer admire her skill.
questions: |
  Wozu fordert die alte Frau Arachne auf? | What does the old woman urge Arachne to do?
  + Um Verzeihung zu bitten | To beg for pardon
  - Mit der Göttin zu wetteifern | To compete with the goddess
  - Die Nymphen zu unterrichten | To teach the nymphs

  Was zeigt Arachnes Gewebe? | What does Arachne's weaving show?
  - Die Macht und Würde der Götter | The power and majesty of the gods
  - Die Tänze und Spiele der Nymphen | The dances and games of the nymphs
  + Die Listen und Fehler der Götter | The tricks and faults of the gods

  Warum zerreißt Minerva das Werk? | Why does Minerva tear up the work?
  - Sie hat darin einen groben Fehler entdeckt. | She has found a bad mistake in the weaving.
  + Sie will Arachne nicht als ebenbürtig anerkennen. | She will not admit that Arachne is her equal.
  - Sie glaubt, Arachne habe sie heimlich nachgeahmt. | She thinks that Arachne has secretly copied her.
