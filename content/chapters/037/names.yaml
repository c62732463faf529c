Sibylla:
  name: Sibylla, Sibyllae f.
  de: Sibylle (eine Seherin)
  en: Sibyl (a prophetess)
Cumae:
  name: Cūmae, Cūmārum f.; locative
  de: Cumae (Stadt bei Neapel)
  en: Cumae (a town near Naples)
