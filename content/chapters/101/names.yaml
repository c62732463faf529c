Verres:
  name: Verrēs, Verris m.
  de: Verres (Statthalter von Sizilien)
  en: Verres (governor of Sicily)
Agrigentini:
  name: Agrigentīnī, Agrigentīnōrum m.
  de: Einwohner von Agrigent (auf Sizilien)
  en: people of Agrigentum (in Sicily)
Archimedes:
  name: Archimēdēs, Archimēdis m.
  de: Archimedes
