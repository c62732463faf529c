Scylla:
  name: Scylla, Scyllae f.
  de: Skylla (ein Meerungeheuer)
  en: Scylla (a sea monster)
Charybdis:
  name: Charybdis, Charybdis f.
  de: Charybdis (ein Ungeheuer in Gestalt eines Strudels)
  en: Charybdis (a whirlpool monster)
Circe:
  name: Circē, Circēs f.
  de: Kirke (eine Zauberin)
  en: Circe (a sorceress)
Cyclops:
  name: Cyclōps, Cyclōpis m.
  de: Kyklop
  en: Cyclops
