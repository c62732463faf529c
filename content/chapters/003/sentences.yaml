1: |
  [S Fēmina] [O templa] [V spectat].
  Die Frau betrachtet die Tempel.
  The woman looks at the temples.
  not: templum, spectant, fēminam

  [A Ibi] [S templa] [V stant].
  Dort stehen Tempel.
  Temples stand there.
  not: templum, stat
2: |
  [A Tum] [S vir] [O puerōs] [V vocat].
  Dann ruft der Mann die Jungen.
  Then the man calls the boys.
  not: virum, puerī, vocant

  [S Etiam puerī] [A in forum] [V properant].
  Auch die Jungen eilen auf den Marktplatz.
  The boys, too, hurry into the forum.
  not: etiam puerōs, in fora, properat
3: |
  [S Magister] [O librum] [V tenet].
  Der Lehrer hält ein Buch.
  The teacher is holding a book.
  not: magistrum, liber, librōs

  [S Virī] [O dōna] [V laudant].
  Die Männer loben die Geschenke.
  The men praise the gifts.
  not: virōs, dōnum, laudat
4: |
  [A Subitō] [S agnī] [O lupum] [V vident].
  Plötzlich sehen die Lämmer einen Wolf.
  Suddenly the lambs see a wolf.
  not: agnōs, lupus, videt

  [S Puer] [A per agrōs] [A in oppidum] [V properat].
  Der Junge eilt durch die Felder in die Stadt.
  The boy hurries through the fields into the town.
  not: puerum, per agrum, in oppida
