title: Marius
topic: cum-Sätze | Clauses with cum
complete: false
syntax: true
drills:
  - verb impf/plup subj
