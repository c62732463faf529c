Palatium:
  name: Palātium, Palātiī n.
  de: Palatin
  en: Palatine Hill
