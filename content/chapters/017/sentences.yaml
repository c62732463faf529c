1: |
  [S Agricola] [O casam pulchram] [V habet].
  Der Bauer hat eine schöne Hütte.
  The farmer has a beautiful cottage.
  not: casa pulchra, casās pulchrās, habent

  [S Līberī(liberi)] [O senem miserum] [A ad cēnam] [V invītant].
  Die Kinder laden den unglücklichen alten Mann zum Abendessen ein.
  The children invite the unhappy old man to dinner.
  not: senex miser, senī miserō, invītat
2: |
  [S Pater noster] [O equōs pulchrōs] [A in forō] [V vēndit].
  Unser Vater verkauft auf dem Marktplatz schöne Pferde.
  Our father sells beautiful horses in the marketplace.
  not: pater vester, equum pulchrum, vēndimus

  [V Ostendite] [D magistrō] [O tabulās vestrās], [Voc puerī]!
  Zeigt dem Lehrer eure Tafeln, Jungen!
  Show the teacher your writing tablets, boys!
  not: ostende, magistrum, tabulās nostrās
3: |
  [S Bēstiae] [A in silvā sacrā] [P tūtae] [V sunt].
  Die Tiere sind im heiligen Wald sicher.
  The animals are safe in the sacred wood.
  not: in silvam sacram, tūtās, est

  [S Populus līber] [D rēgī] [V nōn pāret].
  Ein freies Volk gehorcht keinem König.
  A free people does not obey a king.
  not: populō līberō, rēgem, nōn pārēs
4: |
  {main [S Cēterī] [V adsunt]}, {main [C sed] [S magister noster] [V abest]}.
  Die Übrigen sind da, aber unser Lehrer ist abwesend.
  The others are here, but our teacher is absent.
  not: cēterōs, magistrum nostrum, abes

  [S Cūnctī] [D miserīs] [I adesse] [V dēbent].
  Alle müssen den Unglücklichen helfen.
  Everyone must help the unhappy people.
  not: cūncta, miserōs, dēbet
5: |
  [S Paucī] [O vītam rūsticam] [V amant].
  Wenige lieben das Landleben.
  Few people love country life.
  not: pauca, vīta rūstica, amat

  [S Casa nostra] [P plēna formīcārum] [V est].
  Unsere Hütte ist voll von Ameisen.
  Our cottage is full of ants.
  not: casam nostram, plēnus formīcārum, sunt
