Plinius:
  name: Plīnius, Plīniī m.
  de: Plinius
  en: Pliny
Tacitus:
  name: Tacitus, Tacitī m.
  de: Tacitus (römischer Geschichtsschreiber)
  en: Tacitus (a Roman historian)
Pomponianus:
  name: Pompōniānus, Pompōniānī m.
  de: Pomponianus
Vesuvius:
  name: Vesuvius, Vesuviī m.
  de: Vesuv
  en: Vesuvius
Misenum:
  name: Mīsēnum, Mīsēnī n.; locative
  de: Misenum (Kriegshafen am Golf von Neapel)
  en: Misenum (a naval base on the Bay of Naples)
Stabiae:
  name: Stabiae, Stabiārum f.; locative
  de: Stabiae (eine Stadt bei Pompeji)
  en: Stabiae (a town near Pompeii)
Ianuarius:
  adj: Iānuārius, Iānuāria, Iānuārium; noComparison
  de: des Januars
  en: of January
Martius:
  adj: Mārtius, Mārtia, Mārtium; noComparison
  de: des März
  en: of March
Aprilis:
  adj: Aprīlis, Aprīle; noComparison
  de: des Aprils
  en: of April
Maius:
  adj: Maius, Maia, Maium; noComparison
  de: des Mai
  en: of May
Iunius:
  adj: Iūnius, Iūnia, Iūnium; noComparison
  de: des Juni
  en: of June
September:
  adj: September, Septembris, Septembre; noComparison
  de: des Septembers
  en: of September
October:
  adj: Octōber, Octōbris, Octōbre; noComparison
  de: des Oktobers
  en: of October
December:
  adj: December, Decembris, Decembre; noComparison
  de: des Dezembers
  en: of December
