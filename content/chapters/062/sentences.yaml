1: |
  [S Servus] [O facem] [A in ātrium] [V fert].
  Der Sklave trägt eine Fackel ins Atrium.
  The slave is carrying a torch into the atrium.
  not: fers, tulit, fertur

  [S Fūr] [D mercātōrī] [O ānulum] [V abstulit].
  Der Dieb hat dem Kaufmann einen Ring weggenommen.
  The thief has taken a ring away from the merchant.
  not: attulit, aufert, ablātus est
2: |
  [S Colōnus] [D hospitibus] [O pōma grandia] [V obtulit].
  Der Bauer hat den Gästen große Früchte angeboten.
  The farmer offered the guests some large fruit.
  not: offert, obtulērunt, oblāta sunt

  [S Īnstrūmenta] [A vespere] [A ē vīneā] [V referuntur].
  Die Werkzeuge werden am Abend aus dem Weinberg zurückgebracht.
  The tools are brought back from the vineyard in the evening.
  not: refertur, relāta erant, in vīneam
3: |
  [S Rēx] [D populō quiētō(quietus)] [O bellum] [V intulit].
  Der König fing mit einem friedlichen Volk Krieg an.
  The king made war on a peaceful people.
  not: populum quiētum, īnferet, illātus est

  [S Pāstōrēs] [O sē] [A ad rūpem] [V cōnferunt].
  Die Hirten begeben sich zum Felsen.
  The shepherds make their way to the cliff.
  not: cōnfert, contulērunt, sibi
4: |
  [S Captīvus] [O cruciātūs] [A magnā fortitūdine] [V perferēbat].
  Der Gefangene ertrug die Qualen mit großer Tapferkeit.
  The prisoner was enduring the torments with great bravery.
  not: perferet, perferēbātur, magnam fortitūdinem

  [S Fūrtum] [A ad iūdicem] [V dēlātum est].
  Der Diebstahl ist dem Richter gemeldet worden.
  The theft has been reported to the judge.
  not: dētulit, dēlātus est, dēfertur
5: |
  [V Prōfer] [O pecūniam], [Voc mercātor]!
  Hol das Geld hervor, Kaufmann!
  Bring out the money, merchant!
  not: prōferte, prōfers, pecūniae

  [S Cūstōs] {aci [S aurum] [A fūrtim] [V efferrī]} [V videt].
  Der Wächter sieht, dass das Gold heimlich hinausgetragen wird.
  The guard sees that the gold is being carried out secretly.
  not: efferre, effertur, extulisse
6: |
  [S Dux] [O iter] [A propter difficultātēs] [V differet].
  Der Anführer wird den Marsch wegen der Schwierigkeiten aufschieben.
  The leader will put off the march because of the difficulties.
  not: differt, distulit, differētur

  [S Poēta] [O fābulās Graecās] [A in linguam Latīnam] [V trānstulit].
  Der Dichter hat griechische Geschichten in die lateinische Sprache übersetzt.
  The poet translated Greek stories into the Latin language.
  not: trānsfert, trānslātus est, in linguā Latīnā
