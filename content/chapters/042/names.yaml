Manlius:
  name: Mānlius, Mānliī m.
  de: Manlius
