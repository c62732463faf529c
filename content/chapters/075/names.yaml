Damocles:
  name: Dāmoclēs, Dāmoclis m.
  de: Damokles
  en: Damocles
Dionysius:
  name: Dionȳsius, Dionȳsiī m.
  de: Dionysius (Tyrann von Syrakus)
  en: Dionysius (tyrant of Syracuse)
Syracusae:
  name: Syrācūsae, Syrācūsārum f.; locative
  de: Syrakus (Stadt auf Sizilien)
  en: Syracuse (a city in Sicily)
