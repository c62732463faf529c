Damon:
  name: Dāmōn, Dāmōnis m.
  de: Damon
Phintias:
  name: Phintiās, Phintiae m.
  de: Phintias
Dionysius:
  name: Dionȳsius, Dionȳsiī m.
  de: Dionysius (Tyrann von Syrakus)
  en: Dionysius (tyrant of Syracuse)
Syracusae:
  name: Syrācūsae, Syrācūsārum f.; locative
  de: Syrakus (Stadt auf Sizilien)
  en: Syracuse (a city in Sicily)
Midas:
  name: Midās, Midae m.
  de: Midas
