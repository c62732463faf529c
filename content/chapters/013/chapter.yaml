title: Formīca et cicāda
topic: Verben wie capere | Mixed conjugation
complete: true
syntax: false
drills:
  - verb-3-io pres 3
  - verb-3-io pres 1
  - verb-3-io pres 2
  - verb-3-io pres imp
