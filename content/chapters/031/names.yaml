Hector:
  name: Hector, Hectoris m.
  de: Hektor
  en: Hector
Anchises:
  name: Anchīsēs, Anchīsae m.
  de: Anchises
Ascanius:
  name: Ascanius, Ascaniī m.
  de: Ascanius
Creusa:
  name: Creūsa, Creūsae f.
  de: Krëusa
  en: Creusa
