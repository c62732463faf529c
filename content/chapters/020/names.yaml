Amulius:
  name: Amūlius, Amūliī m.
  de: Amulius
Numitor:
  name: Numitor, Numitōris m.
  de: Numitor
Faustulus:
  name: Faustulus, Faustulī m.
  de: Faustulus
