1: |
  [Voc Puella cūriōsa], [O vās] [V nē īnspexeris]!
  Neugieriges Mädchen, schau nicht in das Gefäß hinein!
  Curious girl, do not look into the jar!
  not: nē īnspexeritis, nōn īnspexistī, vāsis

  [X Utinam] [S coquus] [O vāsa] [V operuerit]!
  Hoffentlich hat der Koch die Gefäße zugedeckt!
  I hope the cook has covered the jars!
  not: operuit, operiat, operuerint
2: |
  [Voc Puerī], [O canem] [A in viam] [V nē ēmīseritis]!
  Jungen, lasst den Hund nicht auf die Straße hinaus!
  Boys, do not let the dog out into the street!
  not: nē ēmīseris, nōn ēmīserātis, canī

  [X Utinam] [S avus īnfirmus] [O morbum] [V superāverit]!
  Hoffentlich hat der schwache Großvater die Krankheit überwunden!
  I hope our frail grandfather has overcome the illness!
  not: superāvit, superāverim, superātus sit
3: |
  [Voc Mārce], [A in silvā] [V nē remānseris]!
  Marcus, bleib nicht im Wald zurück!
  Marcus, do not stay behind in the wood!
  not: nē remānseritis, nōn remānserās, in silvam

  [O Rūmōrēs falsōs(falsus)] [A per urbem] [V nē sparseritis]!
  Verbreitet keine falschen Gerüchte in der Stadt!
  Do not spread false rumours through the city!
  not: nōn sparsistis, nē sparserint, rūmōribus falsīs(falsus)
4: |
  [Voc Mortālēs], [O maiestātem deōrum] [V nē contempseritis]!
  Ihr Sterblichen, verachtet die Hoheit der Götter nicht!
  Mortals, do not despise the majesty of the gods!
  not: nē contempseris, nōn contempsistis, maiestās deōrum

  [X Utinam] [S nautae] [A dē perīculō] [V admonitī sint]!
  Hoffentlich sind die Seeleute vor der Gefahr gewarnt worden!
  I hope the sailors have been warned about the danger!
  not: admonitī sunt, admonuerint, admonitus sit
5: |
  [Voc Minister], [O vīnum] [V nē effūderis]!
  Diener, verschütte den Wein nicht!
  Servant, do not spill the wine!
  not: nē effūderitis, nōn effūdistī, vīnō

  [X Utinam] [O piscēs] [A bene] [V coxerim]!
  Hoffentlich habe ich die Fische gut gekocht!
  I hope I have cooked the fish well!
  not: coxerō, coxerit, piscibus
6: |
  [Voc Viātōrēs], [A dē viā] [V nē dēcesseritis]!
  Wanderer, weicht nicht vom Weg ab!
  Travellers, do not leave the road!
  not: nē dēcesseris, nōn dēcesserātis, nē dēcesserint

  [X Utinam] [S pāstōrēs] [A in spēluncam] [V cōnfūgerint]!
  Hoffentlich haben sich die Hirten in die Höhle geflüchtet!
  I hope the shepherds have fled into the cave!
  not: cōnfūgērunt, cōnfugiant, cōnfūgerit
