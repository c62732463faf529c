title: In thermīs
topic: Imperfekt | Imperfect
complete: false
syntax: false
drills:
  - verb impf
