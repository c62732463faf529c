1: |
  [S Frāter maior] [O cōnsilium melius(melior)] [V habet].
  Der ältere Bruder hat einen besseren Plan.
  The older brother has a better plan.
  not: frātrem maiōrem, cōnsilium optimum, cōnsilia meliōra

  [S Amīcī optimī] [D nōbīs] [O maximum sōlācium] [V dant].
  Die besten Freunde geben uns den größten Trost.
  The best friends give us the greatest comfort.
  not: amīcī meliōrēs, maius sōlācium, amīcōs optimōs
2: |
  [S Servus] [A in cellā minimā] [V dormit].
  Der Sklave schläft in einer sehr kleinen Kammer.
  The slave sleeps in a very small room.
  not: in cellā minōre, in cellam minimam, in cellā maximā

  [S Hoc vīnum] [P peius quam(quam) illud] [V est].
  Dieser Wein ist schlechter als jener.
  This wine is worse than that one.
  not: peior quam illud, pessimum, melius quam illud
3: |
  [S Plūrimī hominēs] [O plūs pecūniae] [V appetunt].
  Sehr viele Menschen streben nach mehr Geld.
  Very many people strive for more money.
  not: plūrēs hominēs, plūrimōs hominēs, appetit

  [S Rēx] [O plūrēs servōs quam(quam) amīcōs] [V habet].
  Der König hat mehr Sklaven als Freunde.
  The king has more slaves than friends.
  not: plūrēs servī quam amīcī, plūrimōs servōs, rēgem
4: |
  [S Senex] [A in summō gradū] [V sedet].
  Der alte Mann sitzt auf der obersten Stufe.
  The old man is sitting on the highest step.
  not: in summum gradum, in summīs gradibus, senem

  [S Puellae] [O pōcula maiōra] [A ex proximō fonte] [V implent].
  Die Mädchen füllen die größeren Becher aus der nächsten Quelle.
  The girls fill the bigger cups from the nearest spring.
  not: pōcula maxima, pōculum maius, pōcula minōra
5: |
  [S Senectūs] [P extrēma pars vītae] [V est].
  Das Alter ist der letzte Teil des Lebens.
  Old age is the last part of life.
  not: extrēmam partem vītae, senectūtem, sunt

  [S Maximus labor] [A adhūc] [V restat].
  Die größte Arbeit ist noch übrig.
  The greatest task still remains.
  not: maximum labōrem, minimus labor, restant
6: |
  [S Nautae] [A mox] [A in maius perīculum] [V incidērunt].
  Die Seeleute gerieten bald in eine größere Gefahr.
  The sailors soon fell into greater danger.
  not: in maiōre perīculō, in maximum perīculum, incidunt

  [S Prīncipium huius librī] [P optimum] [V est].
  Der Anfang dieses Buches ist sehr gut.
  The beginning of this book is very good.
  not: optimus, melius, pessimum
