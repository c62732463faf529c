title: Pandōra
topic: Konjunktiv Perfekt | Perfect subjunctive
complete: false
syntax: false
drills:
  - verb perf subj
