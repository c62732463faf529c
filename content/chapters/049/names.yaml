Androclus:
  name: Androclus, Androclī m.
  de: Androclus
Cerberus:
  name: Cerberus, Cerberī m.
  de: Zerberus (Hund der Unterwelt)
  en: Cerberus (dog of the underworld)
Theseus:
  name: Thēseus, Thēseī m.
  de: Theseus
