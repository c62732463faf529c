Orpheus:
  name: Orpheus, Orpheī m.
  de: Orpheus
Eurydice:
  name: Eurydicē, Eurydicēs f.
  de: Eurydike
  en: Eurydice
Pluto:
  name: Plūtō, Plūtōnis m.
  de: Pluto (Gott der Unterwelt)
  en: Pluto (god of the underworld)
Proserpina:
  name: Prōserpina, Prōserpinae f.
  de: Proserpina (Plutos Frau)
  en: Proserpina (Pluto's wife)
