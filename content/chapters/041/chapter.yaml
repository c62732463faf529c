title: Via mūnītur
topic: Präsens Passiv | Present passive
complete: false
syntax: false
drills:
  - verb pres pass
