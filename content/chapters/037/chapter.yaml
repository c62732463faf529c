title: Sibylla
topic: Futur I auf -bō | Future in -bō
complete: false
syntax: false
drills:
  - verb-1 fut
  - verb-2 fut
  - esse/ire fut
