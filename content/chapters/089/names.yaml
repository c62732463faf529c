Theseus:
  name: Thēseus, Thēseī m.
  de: Theseus
Ariadna:
  name: Ariadna, Ariadnae f.
  de: Ariadne
Minotaurus:
  name: Mīnōtaurus, Mīnōtaurī m.
  de: Minotaurus
  en: Minotaur
Creta:
  name: Crēta, Crētae f.
  de: Kreta
  en: Crete
Naxus:
  name: Naxus, Naxī f.; locative
  de: Naxos (eine griechische Insel)
  en: Naxos (a Greek island)
