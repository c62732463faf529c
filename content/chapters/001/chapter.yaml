title: Salvē!
topic: Subjekt und Prädikat | Subject and verb
complete: true
syntax: false
drills:
  - noun nom
  - verb pres
  - verb pres
