title: Mūcius Scaevola
topic: Dativ und Ablativ | Dative and ablative
complete: false
syntax: true
drills:
  - noun dat
  - noun abl
