title: Mūs rūsticus
topic: Adjektive auf -er | Adjectives in -er
complete: true
syntax: false
drills:
  - adjective-1-2-er
  - pulcher+casa miser+senex pulcher+templum miser+agricola sacer+silva liber-free+homo
  - adesse/abesse/deesse pres sg
  - adesse/abesse/deesse pres pl
  - noster+mater vester+frater noster+oppidum vester+villa
