Cerberus:
  name: Cerberus, Cerberī m.
  de: Zerberus (der Hund der Unterwelt)
  en: Cerberus (the dog of the underworld)
Eurystheus:
  name: Eurystheus, Eurystheī m.
  de: Eurystheus
Pluto:
  name: Plūtō, Plūtōnis m.
  de: Pluto (Gott der Unterwelt)
  en: Pluto (god of the underworld)
Styx:
  name: Styx, Stygis f.
  de: Styx (Fluss der Unterwelt)
  en: Styx (river of the underworld)
Charon:
  name: Charōn, Charontis m.
  de: Charon (Fährmann der Unterwelt)
  en: Charon (ferryman of the underworld)
