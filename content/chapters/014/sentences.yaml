1: |
  [S Mercātor] [D patrī] [O canem] [V trādit].
  Der Kaufmann übergibt dem Vater den Hund.
  The merchant hands over the dog to the father.
  not: patris, canis, mercātōrem

  [S Canēs] [O vīllam mātris] [V cūstōdiunt].
  Die Hunde bewachen das Landhaus der Mutter.
  The dogs guard the mother's country house.
  not: canī, canibus, vīllam mātrum
2: |
  [S Soror] [O vōcem frātris] [V audit].
  Die Schwester hört die Stimme des Bruders.
  The sister hears the voice of her brother.
  not: sorōrem, vōx frātris, vōcem frātrum

  [S Frātrēs] [A cum sorōribus] [A in hortō] [V lūdunt].
  Die Brüder spielen mit den Schwestern im Garten.
  The brothers are playing with their sisters in the garden.
  not: frātrī, frātrum, cum sorōre
3: |
  [S Rēx] [D uxōrī] [O rosās] [V dat].
  Der König gibt seiner Ehefrau Rosen.
  The king gives his wife roses.
  not: uxōrem, uxōre, rēgem

  [S Rēgēs cupidī] [O amōrem populī] [V āmittunt].
  Gierige Könige verlieren die Liebe des Volkes.
  Greedy kings lose the love of the people.
  not: rēgēs cupidōs, rēgis cupidī, amor populī
4: |
  [S Hominēs] [O labōrem senis] [V laudant].
  Die Leute loben die Arbeit des alten Mannes.
  The people praise the old man's work.
  not: hominibus, labor senis, labōrem senum

  [S Puerī] [D senī] [O templum altum] [V mōnstrant].
  Die Jungen zeigen dem alten Mann den hohen Tempel.
  The boys show the old man the high temple.
  not: senem, sene, senibus
5: |
  [S Carō] [A ante pedēs patris] [V cadit].
  Das Fleisch fällt vor die Füße des Vaters.
  The meat falls in front of the father's feet.
  not: carnem, carne, ante pedem patris

  [S Servī] [O imāginēs rēgum] [A trāns viam] [V portant].
  Die Sklaven tragen die Bilder der Könige über die Straße.
  The slaves carry the pictures of the kings across the road.
  not: imāginem rēgum, imāginēs rēgis
