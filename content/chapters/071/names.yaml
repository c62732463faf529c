Gaius:
  name: Gāius, Gāiī m.
  de: Gaius
Marius:
  name: Marius, Mariī m.
  de: Marius (römischer Feldherr)
  en: Marius (a Roman general)
Sulla:
  name: Sulla, Sullae m.
  de: Sulla (römischer Feldherr)
  en: Sulla (a Roman general)
Cimbri:
  name: Cimbrī, Cimbrōrum m.
  de: Kimbern (ein germanischer Stamm)
  en: Cimbri (a Germanic tribe)
Ovidius:
  name: Ovidius, Ovidiī m.
  de: Ovid
Socrates:
  name: Sōcratēs, Sōcratis m.
  de: Sokrates
  en: Socrates
Archimedes:
  name: Archimēdēs, Archimēdis m.
  de: Archimedes
