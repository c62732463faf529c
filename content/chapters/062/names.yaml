Prometheus:
  name: Promētheus, Promētheī m.
  de: Prometheus
Caucasus:
  name: Caucasus, Caucasī m.
  de: Kaukasus
  en: Caucasus
Pyrrhus:
  name: Pyrrhus, Pyrrhī m.
  de: Pyrrhus
Fabricius:
  name: Fabricius, Fabriciī m.
  de: Fabricius
