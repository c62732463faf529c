Catilina:
  name: Catilīna, Catilīnae m.
  de: Catilina
  en: Catiline
Manlius:
  name: Mānlius, Mānliī m.
  de: Manlius
Fulvia:
  name: Fulvia, Fulviae f.
  de: Fulvia
Etruria:
  name: Etrūria, Etrūriae f.
  de: Etrurien (die Landschaft nördlich von Rom)
  en: Etruria (the region north of Rome)
Spartacus:
  name: Spartacus, Spartacī m.
  de: Spartacus
Seneca:
  name: Seneca, Senecae m.
  de: Seneca
Icarus:
  name: Īcarus, Īcarī m.
  de: Ikarus
  en: Icarus
