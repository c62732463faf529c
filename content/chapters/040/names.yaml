Theseus:
  name: Thēseus, Thēseī m.
  de: Theseus
Minos:
  name: Mīnōs, Mīnōis m.
  de: Minos
Minotaurus:
  name: Mīnōtaurus, Mīnōtaurī m.
  de: Minotaurus
  en: Minotaur
Ariadna:
  name: Ariadna, Ariadnae f.
  de: Ariadne
Creta:
  name: Crēta, Crētae f.
  de: Kreta
  en: Crete
Atheniensis:
  adj: Athēniēnsis, Athēniēnse
  de: athenisch, Athener
  en: Athenian
