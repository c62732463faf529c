title: Diogenēs
topic: Funktionen des Genitivs | Uses of the genitive
complete: false
syntax: true
drills:
  - noun gen
