title: Ānserēs
topic: Imperfekt und Futur Passiv | Imperfect and future passive
complete: false
syntax: false
drills:
  - verb impf pass
  - verb fut pass
  - verb pres inf pass
