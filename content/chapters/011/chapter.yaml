title: Puer et lupus
topic: i-Konjugation | Fourth conjugation
complete: true
syntax: false
drills:
  - verb-4 pres 3
  - verb-4 pres 1
  - verb-4 pres 2
  - verb-4 pres imp
