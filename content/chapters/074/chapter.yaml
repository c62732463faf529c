title: Arachnē
topic: Deponentien | Deponent verbs
complete: false
syntax: false
drills:
  - verb-1-deponent
  - verb-2-deponent
