1: |
  [S Nāvēs] [O frūmentum] [A in urbem] [V vehunt].
  Die Schiffe befördern Getreide in die Stadt.
  The ships carry grain into the city.
  not: nāvium, in urbe, vehit

  [S Nautae] [A in marī] [O delphīnōs] [V vīdērunt].
  Die Seeleute sahen im Meer Delfine.
  The sailors saw dolphins in the sea.
  not: in mare, in maria, vīdit
2: |
  [S Nēmō] [O vim hostium] [V metuit].
  Niemand fürchtet die Gewalt der Feinde.
  Nobody fears the violence of the enemies.
  not: nēminem, vī hostium, metuunt

  [S Rēx] [O vōcēs cīvium] [V nōn audīvit].
  Der König hörte die Stimmen der Bürger nicht.
  The king did not hear the voices of the citizens.
  not: vōcem cīvis, vōcibus cīvium, rēgem
3: |
  [S Pāstōrēs] [A ante noctem] [A dē montibus] [V dēscendunt].
  Die Hirten steigen vor der Nacht von den Bergen herab.
  The shepherds come down from the mountains before night.
  not: dē monte, montium, dēscendit

  [S Cīvēs] [A dē mūrō] [O ignēs hostium] [V spectant].
  Die Bürger betrachten von der Mauer herab die Feuer der Feinde.
  From the wall the citizens watch the enemies' fires.
  not: cīvium, ignibus hostium, spectat
4: |
  [S Puer] [O nōmina avium] [V discit].
  Der Junge lernt die Namen der Vögel.
  The boy is learning the names of the birds.
  not: nōmen avis, avibus, discunt

  [S Puellae] [O animālia alba] [A rosīs] [V ōrnant].
  Die Mädchen schmücken die weißen Tiere mit Rosen.
  The girls are decorating the white animals with roses.
  not: animal album, animālium albōrum, rosās
5: |
  [S Pars nāvium] [A ad īnsulam ignōtam] [V pervēnit].
  Ein Teil der Schiffe gelangte zu einer unbekannten Insel.
  Some of the ships reached an unknown island.
  not: pars nāvis, partem nāvium, ab īnsulā ignōtā

  [S Mercātōrēs] [A per maria lāta] [A ad multās gentēs] [V nāvigant].
  Die Kaufleute segeln über weite Meere zu vielen Völkern.
  The merchants sail over wide seas to many peoples.
  not: per mare lātum, multārum gentium, nāvigat
6: |
  [S Parentēs] [A in lītore] [O nāvem iuvenum] [V exspectant].
  Die Eltern warten am Strand auf das Schiff der jungen Männer.
  The parents are waiting on the shore for the young men's ship.
  not: nāvem iuvenis, in lītus, exspectat

  [S Iuvenis] [O mortem parentum] [V flet].
  Der junge Mann beweint den Tod seiner Eltern.
  The young man weeps over the death of his parents.
  not: mors parentum, mortem parentis, iuvenēs
