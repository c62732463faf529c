title: Numa et Ēgeria
topic: NcI | Nominative with infinitive
complete: false
syntax: true
drills:
  - verb perf inf
  - verb pres pass 3
