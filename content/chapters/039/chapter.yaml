title: Orpheus
topic: Futur II | Future perfect
complete: false
syntax: false
drills:
  - verb futp
