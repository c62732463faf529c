title: Mūs rūsticus
topic: Adjektive auf -er | Adjectives in -er
complete: false
syntax: false
drills:
  - adjective-1-2-er
  - verb-esse-compound
