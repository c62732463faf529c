Atalanta:
  name: Atalanta, Atalantae f.
  de: Atalante
  en: Atalanta
Hippomenes:
  name: Hippomenēs, Hippomenis m.
  de: Hippomenes
