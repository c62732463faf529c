Coriolanus:
  name: Coriolānus, Coriolānī m.
  de: Coriolan
  en: Coriolanus
Volsci:
  name: Volscī, Volscōrum m.
  de: Volsker (ein Nachbarvolk Roms)
  en: Volsci (a people living near Rome)
Veturia:
  name: Veturia, Veturiae f.
  de: Veturia
Volumnia:
  name: Volumnia, Volumniae f.
  de: Volumnia
Cyclops:
  name: Cyclōps, Cyclōpis m.; hasPlural
  de: Kyklop
  en: Cyclops
Daedalus:
  name: Daedalus, Daedalī m.
  de: Dädalus
  en: Daedalus
