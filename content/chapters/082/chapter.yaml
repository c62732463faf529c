title: Ars dīcendī
topic: Gerundium | Gerund
complete: true
syntax: false
drills:
  - pronuntiare/meditari/corrigere/exaudire/peragere/pascere gerund gen/acc/abl
  - dicere/docere/ridere/fugere/facere/ire/loqui/natare/dormire/hortari gerund gen/acc/abl
