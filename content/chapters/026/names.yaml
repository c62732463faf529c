Europa:
  name: Eurōpa, Eurōpae f.
  de: Europa
Agenor:
  name: Agēnōr, Agēnoris m.
  de: Agenor
Olympus:
  name: Olympus, Olympī m.
  de: Olymp
  en: Olympus
Creta:
  name: Crēta, Crētae f.
  de: Kreta
  en: Crete
