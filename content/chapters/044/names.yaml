Proserpina:
  name: Prōserpina, Prōserpinae f.
  de: Proserpina
Pluto:
  name: Plūtō, Plūtōnis m.
  de: Pluto
Ianus:
  name: Iānus, Iānī m.
  de: Janus
Punicus:
  adj: Pūnicus, Pūnica, Pūnicum
  de: punisch (der punische Apfel ist der Granatapfel)
  en: Punic (the Punic apple is the pomegranate)
