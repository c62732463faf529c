1: |
  [S Spectātōrēs] {pc [A in circō] [V sedentēs]} [V plaudunt].
  Die Zuschauer, die im Zirkus sitzen, klatschen Beifall.
  The spectators sitting in the circus applaud.
  not: sedēns, sedentium, sedente

  [S Turba] [D imperātōrī] {pc [V cōnsīdentī]} [V plaudit].
  Die Menge klatscht dem Kaiser Beifall, während er sich setzt.
  The crowd applauds the emperor as he sits down.
  not: cōnsīdēns, cōnsīdentem, cōnsīdentis
2: |
  [O Aurīgam] {pc [O equōs] [V incitantem]} [V spectāmus].
  Wir betrachten den Wagenlenker, der die Pferde antreibt.
  We watch the charioteer who is urging on the horses.
  not: incitantēs, incitāns, incitātum

  [S Populus] [D aurīgīs] {pc [A in curribus] [V stantibus]} [V plaudit].
  Das Volk klatscht den Wagenlenkern Beifall, die auf den Wagen stehen.
  The people applaud the charioteers who are standing in the chariots.
  not: stāns, stantium, stantis
3: |
  [S Aurīga] {pc [O currum] [V flectēns]} [O rotam] [V āmīsit].
  Während der Wagenlenker den Wagen wendete, verlor er ein Rad.
  While turning the chariot, the charioteer lost a wheel.
  not: flectentem, flexus, flectentēs

  [S Equī] {pc [O septimum spatium] [V incipientēs]} [P fessī] [V sunt].
  Die Pferde, die die siebte Runde beginnen, sind müde.
  The horses beginning the seventh lap are tired.
  not: incipientī, incipiēns, inceptī
4: |
  [S Victor] {pc [O corōnam] [V accipiēns]} [A prae laetitiā] [V lacrimat].
  Während der Sieger den Kranz empfängt, weint er vor Freude.
  As he receives the garland, the winner weeps for joy.
  not: accipientem, acceptus, corōnā

  [S Clāmor turbae plaudentis] [O equōs] [A magnopere] [V terret].
  Das Geschrei der klatschenden Menge erschreckt die Pferde sehr.
  The shouting of the applauding crowd greatly frightens the horses.
  not: clāmor turbae plaudentēs, clāmōrem turbae plaudentis, terrent
5: |
  [S Patrōnus] {pc [O amīcum absentem] [V dēfendēns]} [A ab omnibus] [V laudātur].
  Der Anwalt, der seinen abwesenden Freund verteidigt, wird von allen gelobt.
  The advocate defending his absent friend is praised by everyone.
  not: dēfendentem, dēfēnsus, amīcō absentī

  [S Servus] [O dominam] {pc [A in silvā] [V latentem]} [V nōn prōdidit].
  Der Sklave verriet seine Herrin nicht, die sich im Wald versteckt hielt.
  The slave did not betray his mistress, who was hiding in the wood.
  not: latēns, latentī, latente
6: |
  [S Pater] [O puerōs] {pc [O canem] [V vexantēs]} [V reprehendit].
  Der Vater tadelt die Jungen, die den Hund quälen.
  The father scolds the boys who are tormenting the dog.
  not: vexantem, vexāns, vexātōs

  [D Puellae] {pc [A per viam obscūram] [V euntī]} [O lūmen] [V damus].
  Wir geben dem Mädchen, das durch die dunkle Straße geht, ein Licht.
  We give a light to the girl who is going along the dark street.
  not: euntēs, euntem, iēns
