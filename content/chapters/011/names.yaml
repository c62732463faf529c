Cerberus:
  name: Cerberus, Cerberī m.
  de: Zerberus (der Hund der Unterwelt)
  en: Cerberus (the dog of the Underworld)
Orcus:
  name: Orcus, Orcī m.
  de: Unterwelt
  en: Underworld
Orpheus:
  name: Orpheus, Orpheī m.
  de: Orpheus
