title: Coniūrātiō
topic: Historischer Infinitiv | Historic infinitive
complete: false
syntax: true
drills:
  - verb inf act/pass
