Horatius-poet:
  name: Horātius, Horātiī m.
  de: Horaz
  en: Horace
