Martius:
  adj: Mārtius, Mārtia, Mārtium
  de: des März
  en: of March
Brutus:
  name: Brūtus, Brūtī m.
  de: Brutus
Cassius:
  name: Cassius, Cassiī m.
  de: Cassius
Spurinna:
  name: Spurinna, Spurinnae m.
  de: Spurinna
Calpurnia:
  name: Calpurnia, Calpurniae f.
  de: Calpurnia
Cassandra:
  name: Cassandra, Cassandrae f.
  de: Kassandra (eine trojanische Seherin)
  en: Cassandra (a Trojan prophetess)
Orpheus:
  name: Orpheus, Orpheī m.
  de: Orpheus
Pyrrhus:
  name: Pyrrhus, Pyrrhī m.
  de: Pyrrhus
Homerus:
  name: Homērus, Homērī m.
  de: Homer
