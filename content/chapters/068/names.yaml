Pandora:
  name: Pandōra, Pandōrae f.
  de: Pandora
Prometheus:
  name: Promētheus, Promētheī m.
  de: Prometheus
Epimetheus:
  name: Epimētheus, Epimētheī m.
  de: Epimetheus
Vulcanus:
  name: Vulcānus, Vulcānī m.
  de: Vulkan (Gott der Schmiede)
  en: Vulcan (god of smiths)
