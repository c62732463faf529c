title: Equus ligneus
topic: Relativsätze | Relative clauses
complete: false
syntax: true
drills:
  - qui
