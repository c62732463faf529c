title: Cincinnātus
topic: e-Deklination | Fifth declension
complete: false
syntax: false
drills:
  - declension-5
