Anchises:
  name: Anchīsēs, Anchīsae m.
  de: Anchises (Vater des Aeneas)
  en: Anchises (father of Aeneas)
Sibylla:
  name: Sibylla, Sibyllae f.
  de: Sibylle (eine Seherin)
  en: Sibyl (a prophetess)
Brutus:
  name: Brūtus, Brūtī m.
  de: Brutus (der erste Konsul)
  en: Brutus (the first consul)
Augustus:
  name: Augustus, Augustī m.
  de: Augustus (der erste Kaiser)
  en: Augustus (the first emperor)
