title: Anchīsēs
topic: Futur I auf -am | Future in -am
complete: false
syntax: false
drills:
  - verb-3 fut
  - verb-3-io/verb-4 fut
