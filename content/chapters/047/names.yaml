Tarquinius:
  name: Tarquinius, Tarquiniī m.
  de: Tarquinius
  en: Tarquin
Sibylla:
  name: Sibylla, Sibyllae f.
  de: die Sibylle (eine Seherin)
  en: the Sibyl (a prophetess)
Sibyllinus:
  adj: Sibyllīnus, Sibyllīna, Sibyllīnum
  de: sibyllinisch
  en: Sibylline
Cerberus:
  name: Cerberus, Cerberī m.
  de: Zerberus
  en: Cerberus
Musa:
  name: Mūsa, Mūsae f.; hasPlural
  de: Muse
Pyrrhus:
  name: Pyrrhus, Pyrrhī m.
  de: Pyrrhus (König von Epirus)
  en: Pyrrhus (king of Epirus)
