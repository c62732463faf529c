Cloelia:
  name: Cloelia, Cloeliae f.
  de: Cloelia
Horatius:
  name: Horātius, Horātiī m.
  de: Horatius (Cocles)
Porsenna:
  name: Porsenna, Porsennae m.
  de: Porsenna
Etruscus:
  name: Etrūscus, Etrūscī m.; hasPlural
  de: Etrusker
  en: Etruscan
