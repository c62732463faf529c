Catilina:
  name: Catilīna, Catilīnae m.
  de: Catilina
  en: Catiline
Etruria:
  name: Etrūria, Etrūriae f.
  de: Etrurien (die Landschaft nördlich von Rom)
  en: Etruria (the region north of Rome)
November:
  adj: November, Novembris, Novembre; noComparison
  de: des Novembers
  en: of November
