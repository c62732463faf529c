1: |
  [S Aura] [P lēnior quam(quam) ventus] [V est].
  Ein Lufthauch ist sanfter als der Wind.
  A breeze is gentler than the wind.
  not: lēnius quam ventus, lēnior quam ventum, auram

  [S Agricola] [O equōs validiōrēs] [I emere] [V vult].
  Der Bauer will stärkere Pferde kaufen.
  The farmer wants to buy stronger horses.
  not: equōs validōs, equum validiōrem, equīs validiōribus
2: |
  [S Viātor] [A propter frīgus] [O pallium longius] [V induit].
  Der Wanderer zieht wegen der Kälte einen längeren Mantel an.
  The traveller puts on a longer cloak because of the cold.
  not: pallium longum, pallia longiōra, palliō longiōre

  [S Famēs] [A frīgore] [P gravior] [V erat].
  Der Hunger war schlimmer als die Kälte.
  The hunger was more severe than the cold.
  not: frīgoris, gravius, graviōrem
3: |
  [S Hic mōns] [A nūbibus] [P altior] [V est].
  Dieser Berg ist höher als die Wolken.
  This mountain is higher than the clouds.
  not: nūbium, altius, altus

  [S Imber vehementior] [O īnferiōrem partem hortī] [V vastāvit].
  Ein ziemlich heftiger Regen hat den unteren Teil des Gartens verwüstet.
  A rather violent downpour devastated the lower part of the garden.
  not: imbrem vehementiōrem, īnferiōre parte hortī, vastāvērunt
4: |
  [S Hoc prātum] [P viridius quam(quam) illud] [V est].
  Diese Wiese ist grüner als jene.
  This meadow is greener than that one.
  not: viridior quam illud, viride, viridius quam illō

  [A In interiōre parte domūs] [S aestus] [P lēnior] [V est].
  Im inneren Teil des Hauses ist die Hitze milder.
  In the inner part of the house the heat is milder.
  not: in interiōrem partem domūs, lēnius, lēniōrem
5: |
  [S Rīpa ulterior] [P altior quam(quam) citerior] [V est].
  Das jenseitige Ufer ist höher als das diesseitige.
  The further bank is higher than the nearer one.
  not: rīpam ulteriōrem, altius quam citerior, altior quam citeriōrem

  [S Hostēs] [A ā mīlitibus fortiōribus] [V urgentur].
  Die Feinde werden von tapfereren Soldaten bedrängt.
  The enemy are being pressed hard by braver soldiers.
  not: ā mīlitibus fortibus, ā mīlite fortiōre, urgent
6: |
  [S Nihil] [A clēmentiā] [P pulchrius] [V est].
  Nichts ist schöner als die Milde.
  Nothing is more beautiful than mercy.
  not: clēmentiam, pulchrior, pulchrum

  [S Pedēs(pes) posteriōrēs leporis] [P longiōrēs quam(quam) priōrēs] [V sunt].
  Die hinteren Füße des Hasen sind länger als die vorderen.
  The hare's hind feet are longer than its front ones.
  not: longiōra quam priōra, longī, est
