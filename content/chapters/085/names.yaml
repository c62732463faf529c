Numa:
  name: Numa, Numae m.
  de: Numa (zweiter König Roms)
  en: Numa (second king of Rome)
Egeria:
  name: Ēgeria, Ēgeriae f.
  de: Egeria (eine Quellnymphe)
  en: Egeria (the nymph of a spring)
Herodotus:
  name: Hērodotus, Hērodotī m.
  de: Herodot (griechischer Geschichtsschreiber)
  en: Herodotus (a Greek historian)
Homerus:
  name: Homērus, Homērī m.
  de: Homer
Aegyptius:
  name: Aegyptius, Aegyptiī m.; hasPlural
  de: Ägypter
  en: Egyptian
Etruscus:
  name: Etrūscus, Etrūscī m.; hasPlural
  de: Etrusker
  en: Etruscan
Prometheus:
  name: Promētheus, Promētheī m.
  de: Prometheus
Augustus:
  name: Augustus, Augustī m.
  de: Augustus
