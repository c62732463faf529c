Scipio:
  name: Scīpiō, Scīpiōnis m.
  de: Scipio
Africanus:
  name: Āfricānus, Āfricānī m.
  de: Africanus (Scipios Ehrenname)
  en: Africanus (Scipio's title of honour)
Zama:
  name: Zama, Zamae f.; locative
  de: Zama (Stadt in Nordafrika)
  en: Zama (a town in North Africa)
Laelius:
  name: Laelius, Laeliī m.
  de: Laelius (Scipios Freund)
  en: Laelius (Scipio's friend)
Masinissa:
  name: Masinissa, Masinissae m.
  de: Masinissa (König der Numider)
  en: Masinissa (king of the Numidians)
Numa:
  name: Numa, Numae m.
  de: Numa (zweiter König Roms)
  en: Numa (second king of Rome)
Brutus:
  name: Brūtus, Brūtī m.
  de: Brutus
Camillus:
  name: Camillus, Camillī m.
  de: Camillus
Spartacus:
  name: Spartacus, Spartacī m.
  de: Spartacus
Antonius:
  name: Antōnius, Antōniī m.
  de: Antonius
