Hydra:
  name: Hydra, Hydrae f.
  de: Hydra (eine Wasserschlange)
  en: Hydra (a water snake)
Lerna:
  name: Lerna, Lernae f.; locative
  de: Lerna (Ort in Griechenland)
  en: Lerna (a place in Greece)
Eurystheus:
  name: Eurystheus, Eurystheī m.
  de: Eurystheus
Iolaus:
  name: Iolāus, Iolāī m.
  de: Iolaos
  en: Iolaus
