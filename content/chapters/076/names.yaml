Pyramus:
  name: Pȳramus, Pȳramī m.
  de: Pyramus
Thisbe:
  name: Thisbē, Thisbēs f.
  de: Thisbe
Babylon:
  name: Babylōn, Babylōnis f.; locative
  de: Babylon (Stadt am Euphrat)
  en: Babylon (a city on the Euphrates)
Ninus:
  name: Ninus, Ninī m.
  de: Ninus (ein sagenhafter König)
  en: Ninus (a legendary king)
