title: In lūdō
topic: Konsonantische Konjugation | Third conjugation
complete: true
syntax: false
drills:
  - verb-3 pres 3
  - verb-3 pres 1
  - verb-3 pres 2
  - verb-3 pres imp
