title: Duodecim tabulae
topic: Supinum, Kurzformen | Supine, short forms
complete: false
syntax: false
drills:
  - verb supine acc
  - verb fut imp
