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
Tiberinus:
  name: Tiberīnus, Tiberīnī m.
  de: Tiberinus (Gott des Tibers)
  en: Tiberinus (god of the Tiber)
