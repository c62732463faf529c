Gaius:
  name: Gāius, Gāiī m.
  de: Gaius
Mucius:
  name: Mūcius, Mūciī m.
  de: Mucius
Scaevola:
  name: Scaevola, Scaevolae m.
  de: Scaevola ("Linkshänder")
  en: Scaevola ("the left-handed")
Porsenna:
  name: Porsenna, Porsennae m.
  de: Porsenna
Etruscus:
  name: Etrūscus, Etrūscī m.; hasPlural
  de: Etrusker
  en: Etruscan
Tarquinius:
  name: Tarquinius, Tarquiniī m.
  de: Tarquinius (letzter König Roms)
  en: Tarquin (last king of Rome)
Scipio:
  name: Scīpiō, Scīpiōnis m.
  de: Scipio
Africanus:
  name: Āfricānus, Āfricānī m.
  de: Africanus
