1: |
  [S Elephantī] [O exercitum(exercitus) Rōmānum] [A metū] [V complēvērunt].
  Die Elefanten erfüllten das römische Heer mit Furcht.
  The elephants filled the Roman army with fear.
  not: exercituī Rōmānō, metum, metuī

  [S Agricola] [O cornua bovis] [A manibus] [V tenet].
  Der Bauer hält die Hörner des Ochsen mit den Händen.
  The farmer holds the ox's horns with his hands.
  not: cornū bovis, manuum, manūs
2: |
  [S Dux] [O equitātum] [A in cornibus] [V collocat].
  Der Anführer stellt die Reiterei auf den Flügeln auf.
  The leader places the cavalry on the wings.
  not: equitātus, equitātuī, in cornū

  [S Legiō] [O crēbrōs impetūs] [A fortiter] [V sustinuit].
  Die Legion hielt die häufigen Angriffe tapfer aus.
  The legion bravely withstood the frequent attacks.
  not: crēbrī impetūs, crēbrīs impetibus, crēber impetus
3: |
  [S Magistrātūs probī] [A aurō] [V nōn corrumpuntur].
  Anständige Beamte lassen sich nicht mit Gold bestechen.
  Honest magistrates are not bribed with gold.
  not: magistrātus probus, magistrātūs probōs, nōn corrumpimur

  [S Lēgātus rēgius] [D senātuī] [O dōna] [V ostendit].
  Der königliche Gesandte zeigt dem Senat die Geschenke.
  The royal envoy shows the gifts to the senate.
  not: senātūs, senātum, lēgātum rēgium
4: |
  [S Medicus] [O venēnum] [A in manū] [V tenet].
  Der Arzt hält das Gift in der Hand.
  The doctor is holding the poison in his hand.
  not: in manum, in manūs, medicum

  [S Rēx] [O vultum] [A ā medicō] [V āvertit].
  Der König wendet sein Gesicht vom Arzt ab.
  The king turns his face away from the doctor.
  not: vultus, vultuī, ad medicum
5: |
  [S Nāvēs] [A ē portū] [V excēdunt].
  Die Schiffe fahren aus dem Hafen hinaus.
  The ships are going out of the harbour.
  not: in portum, ē portibus, ē portā

  [A Post adventum(adventus) exercitūs] [S cīvēs] [A ē domibus] [V excessērunt].
  Nach der Ankunft des Heeres gingen die Bürger aus ihren Häusern hinaus.
  After the arrival of the army the citizens went out of their houses.
  not: post adventum exercituum, post adventū exercitūs, in domōs
6: |
  [S Puer] [A cāsū] [O manum meam] [V attigit].
  Der Junge berührte durch Zufall meine Hand.
  The boy touched my hand by chance.
  not: manum meum, cāsus, cāsuum

  [S Iuvenēs] [O ūsum armōrum] [A in exercitū(exercitus)] [V discunt].
  Die jungen Männer lernen im Heer den Gebrauch der Waffen.
  The young men learn the use of weapons in the army.
  not: ūsus armōrum, ūsuī armōrum, in exercitūs
