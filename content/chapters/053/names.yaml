Archimedes:
  name: Archimēdēs, Archimēdis m.
  de: Archimedes
Syracusae:
  name: Syrācūsae, Syrācūsārum f.; locative
  de: Syrakus (Stadt auf Sizilien)
  en: Syracuse (a city in Sicily)
Hiero:
  name: Hierō, Hierōnis m.
  de: Hieron (König von Syrakus)
  en: Hiero (king of Syracuse)
Marcellus:
  name: Mārcellus, Mārcellī m.
  de: Marcellus (römischer Feldherr)
  en: Marcellus (a Roman general)
