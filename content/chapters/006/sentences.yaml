1: |
  [S Nauta] [A cum fīliō] [V nāvigat].
  Der Seemann segelt mit seinem Sohn.
  The sailor is sailing with his son.
  not: nautā, cum fīliā, fīlium

  [A Sine ventō] [S nāviculae] [V nōn nāvigant].
  Ohne Wind segeln die Boote nicht.
  Without wind the boats do not sail.
  not: ventum, nāviculīs, nōn nāvigat
2: |
  [S Nauta] [O puellam] [A in īnsulā] [V videt].
  Der Seemann sieht das Mädchen auf der Insel.
  The sailor sees the girl on the island.
  not: in īnsulam, puellā, vident

  [S Puerī] [A ex undīs] [A ad terram] [V properant].
  Die Jungen eilen aus den Wellen zum Land.
  The boys hurry out of the waves to the land.
  not: ex undā, ā terrā, puerīs
3: |
  [S Virī] [A prō amīcō] [V pugnant].
  Die Männer kämpfen für ihren Freund.
  The men fight for their friend.
  not: prō amīcīs, virīs, pugnat

  [S Fīdus] [O agnum] [A ē perīculō] [V servat].
  Fidus rettet das Lamm aus der Gefahr.
  Fidus saves the lamb from danger.
  not: agnō, in perīculum, Fīdum
4: |
  [A In vīllā] [V habitāmus].
  Wir wohnen in einem Landhaus.
  We live in a country house.
  not: in vīllam, in vīllīs, habitātis

  [S Magister] [O puerōs] [A fābulā] [V terret].
  Der Lehrer erschreckt die Jungen mit einer Geschichte.
  The teacher frightens the boys with a story.
  not: fābulam, puerīs, fābulīs
