Daedalus:
  name: Daedalus, Daedalī m.
  de: Dädalus
  en: Daedalus
Icarus:
  name: Īcarus, Īcarī m.
  de: Ikarus
  en: Icarus
Icaria:
  name: Īcaria, Īcariae f.
  de: Ikaria (griechische Insel)
  en: Icaria (a Greek island)
Minos:
  name: Mīnōs, Mīnōis m.
  de: Minos
Creta:
  name: Crēta, Crētae f.
  de: Kreta
  en: Crete
Numa:
  name: Numa, Numae m.
  de: Numa (zweiter König Roms)
  en: Numa (second king of Rome)
Narcissus:
  name: Narcissus, Narcissī m.
  de: Narziss
  en: Narcissus
Ovidius:
  name: Ovidius, Ovidiī m.
  de: Ovid
