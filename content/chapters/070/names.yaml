Niobe:
  name: Niobē, Niobēs f.
  de: Niobe
Latona:
  name: Lātōna, Lātōnae f.
  de: Latona (eine Göttin)
  en: Latona (a goddess)
Thebae:
  name: Thēbae, Thēbārum f.; locative
  de: Theben
  en: Thebes
Tarquinius:
  name: Tarquinius, Tarquiniī m.
  de: Tarquinius (der letzte König Roms)
  en: Tarquin (the last king of Rome)
Augustus:
  name: Augustus, Augustī m.
  de: Augustus
