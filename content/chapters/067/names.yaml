Saturnalia:
  name: Sāturnālia, Sāturnālium n.
  de: Saturnalien (Fest des Gottes Saturn)
  en: Saturnalia (the festival of the god Saturn)
December:
  adj: December, Decembris, Decembre
  de: Dezember
  en: December
Tiro:
  name: Tīrō, Tīrōnis m.
  de: Tiro
