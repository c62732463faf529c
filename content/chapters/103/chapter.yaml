title: Dē tempore
topic: Vergleichssätze | Comparison clauses
complete: false
syntax: true
drills:
  - adjective comp
