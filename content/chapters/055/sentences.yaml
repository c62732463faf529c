1: |
  {main [S Puerī] [I lūdere] [V volunt]}, {main [C sed] [S Iūlia] [I legere] [V māvult]}.
  Die Jungen wollen spielen, aber Julia will lieber lesen.
  The boys want to play, but Julia prefers to read.
  not: volant, māvīs, vultis

  [A Cūr] [A nōbīscum] [I venīre] [V nōn vīs]?
  Warum willst du nicht mit uns kommen?
  Why do you not want to come with us?
  not: nōn vult, nōlī, nōlunt
2: |
  [V Nōlī] [D canī(canis) pinguī] [I invidēre], [Voc lupe]!
  Beneide den fetten Hund nicht, Wolf!
  Do not envy the fat dog, wolf!
  not: nōlīte, canem pinguem, invidē

  [O Catulum] [A ad columnam] [I ligāre] [V nōlumus].
  Wir wollen den Welpen nicht an die Säule binden.
  We do not want to tie the puppy to the column.
  not: nōluimus, nōlunt, mālumus
3: |
  [V Nōlīte] [O iānuam] [I aperīre], [Voc puerī]!
  Öffnet die Tür nicht, Jungen!
  Do not open the door, boys!
  not: nōlī, aperīte, nōlunt

  [S Hospes] [O dōnum] [I recūsāre] [V nōluit].
  Der Gast wollte das Geschenk nicht ablehnen.
  The guest did not want to refuse the gift.
  not: nōlet, nōluī, māluit
4: |
  [S Ulixēs] [A ē cōnspectū mōnstrī horribilis] [I fugere] [V volēbat].
  Odysseus wollte aus dem Blickfeld des entsetzlichen Ungeheuers fliehen.
  Ulysses wanted to flee out of sight of the horrible monster.
  not: volābat, volet, volēbant

  {sub [C Sī] [I redīre] [V vultis]}, [O nāvem] [V convertite], [Voc nautae]!
  Wenn ihr zurückkehren wollt, wendet das Schiff, Seeleute!
  If you want to return, turn the ship round, sailors!
  not: vult, volātis, converte
5: |
  [S Neptūnus] [O nāvem] [A in aequore] [I mergere] [V voluit].
  Neptun wollte das Schiff im Meer versenken.
  Neptune wanted to sink the ship in the sea.
  not: volāvit, volet, voluī

  [V Nōlī] [D rūmōribus terribilibus] [I crēdere], [Voc Iūlia]!
  Glaub den schrecklichen Gerüchten nicht, Julia!
  Do not believe the terrible rumours, Julia!
  not: nōlīte, crēde, nōlō
6: |
  [O Hunc libellum] [I legere] [V mālumus].
  Wir wollen lieber dieses Büchlein lesen.
  We prefer to read this little book.
  not: māluimus, mālunt, nōlumus

  [S Ducentī equitēs] [O sē] [D exercituī] [I adiungere] [V voluērunt].
  Zweihundert Reiter wollten sich dem Heer anschließen.
  Two hundred horsemen wanted to join the army.
  not: volent, volāvērunt, voluit
