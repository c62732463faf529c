title: In thermīs
topic: Imperfekt | Imperfect
complete: true
syntax: false
drills:
  - verb-1 impf
  - verb-2/verb-3 impf
  - verb-3-io/verb-4 impf
  - esse/posse impf
