1: |
  [S Mercātōrēs] [A hodiē] [A Rōmam] [V eunt].
  Die Kaufleute gehen heute nach Rom.
  The merchants are going to Rome today.
  not: Rōmae, Rōmā, it

  [A Vesperī] [A rūre] [A domum] [V redīmus].
  Am Abend kehren wir vom Land nach Hause zurück.
  In the evening we return home from the countryside.
  not: domī, rūs, redeunt
2: |
  [S Hospitēs] [A māne] [A domō] [V exiērunt].
  Die Gäste gingen früh am Morgen aus dem Haus.
  The guests went out of the house in the morning.
  not: domī, exiit, hospitum

  [A Magnō cum(cum-with) gaudiō] [O hospitem] [V adeō].
  Mit großer Freude gehe ich auf den Gast zu.
  I go up to the guest with great joy.
  not: adit, abeō, hospes
3: |
  [S Aenēās] [A cum(cum-with) comitibus] [O mare] [V trānsiit].
  Aeneas überquerte mit seinen Gefährten das Meer.
  Aeneas crossed the sea with his companions.
  not: trānsiī, maris, cum(cum-with) comite

  [S Comitēs] [A Tarentō] [A Brundisium] [V ībant].
  Die Gefährten gingen von Tarent nach Brundisium.
  The companions were going from Tarentum to Brundisium.
  not: Tarentī, Brundisiī, ībat
4: |
  {sub [C Quoniam] [S nautae] [V effūgērunt]}, [S nēmō] [V periit].
  Da die Seeleute entkamen, kam niemand um.
  Since the sailors escaped, nobody perished.
  not: effūgit, nēminem, periī

  [S Equitēs] [A nocte] [O urbem] [V ineunt].
  Die Reiter ziehen nachts in die Stadt ein.
  The horsemen enter the city at night.
  not: init, exeunt, urbis
5: |
  [S Pāstor] [A cum(cum-with) ovibus] [A rūrī] [V manet].
  Der Hirte bleibt mit den Schafen auf dem Land.
  The shepherd stays in the countryside with the sheep.
  not: rūs, rūris, ovium

  [S Cūnctī] [A praeter senem caecum] [A Capuam] [V abiērunt].
  Alle außer dem blinden alten Mann gingen nach Capua fort.
  All except the blind old man went away to Capua.
  not: Capuae, Capuā, abiit
6: |
  [S Ulixēs] [A apud gentēs barbarās] [O multa perīcula] [V subiit].
  Odysseus nahm bei fremden Völkern viele Gefahren auf sich.
  Ulysses underwent many dangers among foreign peoples.
  not: subiī, subeunt, multōrum perīculōrum

  [A Rōmae] [S cīvēs] [O facta rēgis iūstī] [V laudābant].
  In Rom lobten die Bürger die Taten des gerechten Königs.
  In Rome the citizens used to praise the deeds of the just king.
  not: Rōmam, Rōmā, laudābat
