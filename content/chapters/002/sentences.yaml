1: |
  [S Puella] [O rosam] [V amat].
  Das Mädchen liebt die Rose.
  The girl loves the rose.
  not: puellam, rosa, amant

  [S Fēminae] [O amīcōs] [V salūtant].
  Die Frauen grüßen die Freunde.
  The women greet the friends.
  not: fēmina, amīcī, salūtat
2: |
  [S Catulus] [A ad portam] [V properat].
  Der Welpe eilt zum Tor.
  The puppy hurries to the gate.
  not: catulum, ad portās, properant

  [S Dominus] [O nautās] [V exspectat].
  Der Herr erwartet die Seeleute.
  The master is waiting for the sailors.
  not: dominum, nautae, exspectant
3: |
  [S Servī] [O aquam] [A in vīllam] [V portant].
  Die Sklaven tragen Wasser in das Landhaus.
  The slaves carry water into the country house.
  not: servōs, aqua, portat

  [S Amīcus] [O vīllam] [V intrat].
  Der Freund betritt das Landhaus.
  The friend enters the country house.
  not: amīcum, vīlla, vīllās
4: |
  [S Equī] [A iam] [A per portam] [V properant].
  Die Pferde eilen schon durch das Tor.
  The horses are already hurrying through the gate.
  not: equōs, per portās, properat

  [S Catulus] [O equum] [V nōn timet].
  Der Welpe fürchtet das Pferd nicht.
  The puppy is not afraid of the horse.
  not: catulum, equus, equōs
