title: Coriolānus
topic: Relativsätze im Konjunktiv | Subjunctive relative clauses
complete: false
syntax: true
drills:
  - verb pres/impf subj
