title: Equus ligneus
topic: Relativsätze | Relative clauses
complete: true
syntax: true
drills:
  - qui sg
  - qui pl
