Siren:
  name: Sīrēn, Sīrēnis f.; hasPlural
  de: Sirene (halb Frau, halb Vogel)
  en: Siren (half woman, half bird)
Circe:
  name: Circē, Circēs f.
  de: Kirke (eine Zauberin)
  en: Circe (a sorceress)
Orpheus:
  name: Orpheus, Orpheī m.
  de: Orpheus
