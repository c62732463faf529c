Alpes:
  name: Alpēs, Alpium f.
  de: die Alpen
  en: the Alps
