Menaechmus:
  name: Menaechmus, Menaechmī m.
  de: Menaechmus
Syracusae:
  name: Syrācūsae, Syrācūsārum f.; locative
  de: Syrakus (Stadt auf Sizilien)
  en: Syracuse (a city in Sicily)
Epidamnus:
  name: Epidamnus, Epidamnī f.; locative
  de: Epidamnus (Hafenstadt an der Adria)
  en: Epidamnus (a port on the Adriatic)
