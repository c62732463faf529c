title: Fuga Aenēae
topic: īre, Ortsangaben | īre, place names
complete: true
syntax: false
drills:
  - ire
  - verb-ire-compound pres
  - verb-ire-compound impf
  - verb-ire-compound perf
  - domus/rus loc
