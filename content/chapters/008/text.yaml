title: Lupus et agnus | Der Wolf und das Lamm | The wolf and the lamb
laterWords: [potare, contra]
glosses:
  supra:
    adv: suprā
    de: oben, oberhalb
    en: above, higher up
  infra:
    adv: īnfrā
    de: unten, unterhalb
    en: below, lower down
sentences: |
  Agnus ad rīvum stat et aquam pōtat.
  Ein Lamm steht an einem Bach und trinkt Wasser.
  A lamb is standing by a stream and drinking the water.

  Subitō lupus ē silvā properat; agnum videt et statim dē cēnā cōgitat.
  Plötzlich eilt ein Wolf aus dem Wald; er sieht das Lamm und denkt sofort an sein Abendessen.
  Suddenly a wolf hurries out of the wood; he sees the lamb and at once thinks about dinner.

  "Cūr", inquit, "aquam turbās? Ego quoque hīc pōtō!"
  "Warum", sagt er, "wühlst du das Wasser auf? Auch ich trinke hier!"
  "Why," he says, "are you stirring up the water? I drink here too!"

  Agnus īram lupī(gen) timet; tamen respondet: "Tū suprā stās, domine, ego īnfrā."
  Das Lamm fürchtet den Zorn des Wolfes; dennoch antwortet es: "Du stehst oben, Herr, ich unten."
  The lamb fears the wolf's anger; nevertheless it answers, "You are standing above, sir, and I below."

  "Aqua rīvī(gen) ā lupō ad agnum properat, nōn ab agnō ad lupum."
  "Das Wasser des Baches eilt vom Wolf zum Lamm, nicht vom Lamm zum Wolf."
  "The water of the stream hurries from the wolf to the lamb, not from the lamb to the wolf."

  Lupus tacet, nam causam īrae(gen) iam nōn habet.
  Der Wolf schweigt, denn er hat nun keinen Grund mehr zum Zorn.
  The wolf is silent, for he no longer has a reason for anger.

  Tandem clāmat: "Sed tū cum amīcīs(amicus) semper lupōs rīdēs!"
  Schließlich schreit er: "Aber du lachst mit deinen Freunden immer die Wölfe aus!"
  At last he shouts, "But you are always laughing at wolves with your friends!"

  "Nōn rīdeō", inquit agnus. "Nōnne vidēs? Timeō!"
  "Ich lache nicht", sagt das Lamm. "Siehst du es denn nicht? Ich habe Angst!"
  "I am not laughing," says the lamb. "Can you not see? I am afraid!"

  Sed lupus nihil(acc) respondet: agnum necat et in silvam portat.
  Doch der Wolf antwortet nichts: Er tötet das Lamm und trägt es in den Wald.
  But the wolf says nothing in reply: he kills the lamb and carries it into the wood.

  Fābula monet: contrā lupōs verba(nom) nihil(acc) valent.
  Die Fabel warnt: Gegen Wölfe vermögen Worte nichts.
  The fable warns us: against wolves, words have no power.
questions: |
  Was wirft der Wolf dem Lamm zuerst vor? | What does the wolf first accuse the lamb of?
  + Es wühlt das Wasser auf. | Stirring up the water
  - Es lacht die Wölfe aus. | Laughing at wolves
  - Es betritt seinen Wald. | Entering his wood

  Warum schweigt der Wolf eine Weile? | Why is the wolf silent for a while?
  + Das Lamm hat seinen Vorwurf widerlegt. | The lamb has proved his charge false.
  - Er hört die Freunde des Lammes kommen. | He hears the lamb's friends coming.
  - Er trinkt gerade aus dem Bach. | He is drinking from the stream.

  Was sagt das Lamm zuletzt? | What is the last thing that the lamb says?
  + Dass es Angst hat. | That it is afraid.
  - Dass es seine Freunde ruft. | That it is calling its friends.
  - Dass es weiter unten steht. | That it is standing further down.
