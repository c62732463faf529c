title: Fābula
topic: Präsens | Present tense
complete: true
syntax: false
drills:
  - verb-1 pres 1/2
  - verb-2 pres 1/2
  - esse pres 1/2
