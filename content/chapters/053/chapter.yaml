title: Archimēdēs
topic: Abl. abs. mit PPA | Present ablative absolute
complete: false
syntax: true
drills:
  - verb pres ptcp abl
