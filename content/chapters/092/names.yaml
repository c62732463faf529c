Simonides:
  name: Simōnidēs, Simōnidis m.
  de: Simonides (ein griechischer Dichter)
  en: Simonides (a Greek poet)
Thessalia:
  name: Thessalia, Thessaliae f.
  de: Thessalien (eine Landschaft Griechenlands)
  en: Thessaly (a region of Greece)
Scopas:
  name: Scopās, Scopae m.
  de: Skopas
  en: Scopas
Castor:
  name: Castor, Castoris m.
  de: Kastor (göttlicher Zwillingsbruder des Pollux)
  en: Castor (divine twin brother of Pollux)
Pollux:
  name: Pollūx, Pollūcis m.
  de: Pollux (göttlicher Zwillingsbruder des Kastor)
  en: Pollux (divine twin brother of Castor)
Phaethon:
  name: Phaethōn, Phaethontis m.
  de: Phaethon
Midas:
  name: Midās, Midae m.
  de: Midas
Cincinnatus:
  name: Cincinnātus, Cincinnātī m.
  de: Cincinnatus
Vesuvius:
  name: Vesuvius, Vesuviī m.
  de: Vesuv
  en: Vesuvius
Medusa:
  name: Medūsa, Medūsae f.
  de: Medusa
Catilina:
  name: Catilīna, Catilīnae m.
  de: Catilina
  en: Catiline
