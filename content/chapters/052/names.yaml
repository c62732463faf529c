Spartacus:
  name: Spartacus, Spartacī m.
  de: Spartacus
Crassus:
  name: Crassus, Crassī m.
  de: Crassus (römischer Feldherr)
  en: Crassus (a Roman general)
Thracia:
  name: Thrācia, Thrāciae f.
  de: Thrakien (Land auf dem Balkan)
  en: Thrace (a land in the Balkans)
Vesuvius:
  name: Vesuvius, Vesuviī m.
  de: Vesuv
  en: Vesuvius
Alpes:
  name: Alpēs, Alpium f.
  de: Alpen
  en: Alps
Sisyphus:
  name: Sīsyphus, Sīsyphī m.
  de: Sisyphus
