1: |
  [S Puerī] [O formīcās] [V capiunt].
  Die Jungen fangen Ameisen.
  The boys are catching ants.
  not: capit, capitis, formīcae

  [O Quid] [A in hortō] [V facis], [Voc Mārce]?
  Was machst du im Garten, Marcus?
  What are you doing in the garden, Marcus?
  not: facit, faciō, in hortum
2: |
  [S Cicādae] [A semper] [I cantāre] [V cupiunt].
  Die Zikaden wollen immer singen.
  The cicadas always want to sing.
  not: cupit, cupitis, cantant

  [A Ab agricolā] [O frūmentum] [V accipimus].
  Wir bekommen vom Bauern Getreide.
  We receive grain from the farmer.
  not: accipiunt, accipitis, frūmentō
3: |
  [A Subitō] [O bēstiam magnam] [V cōnspiciō].
  Plötzlich erblicke ich ein großes Tier.
  Suddenly I catch sight of a big animal.
  not: cōnspicit, cōnspiciunt, bēstia magna

  [V Fugite] [A in vīcum], [Voc puellae]!
  Flieht ins Dorf, Mädchen!
  Flee into the village, girls!
  not: fugiō, fugiunt, in vīcō
4: |
  [S Catulī] [O cibum] [A dē mēnsā] [V rapiunt].
  Die Welpen rauben das Essen vom Tisch.
  The puppies snatch the food from the table.
  not: rapit, rapite, cibō

  [O Aquam] [I bibere] [V cupiō].
  Ich will Wasser trinken.
  I want to drink water.
  not: cupit, bibō, aquā
5: |
  [S Formīcae] [O frūmentum] [I colligere] [V incipiunt].
  Die Ameisen fangen an, Getreide zu sammeln.
  The ants begin to collect grain.
  not: incipit, incipitis, colligunt

  [A Sine cūrīs] [I vīvere] [V cupimus].
  Wir wollen ohne Sorgen leben.
  We want to live without cares.
  not: cupitis, cupiunt, vīvimus
