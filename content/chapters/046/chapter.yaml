title: Pyrrhus
topic: u-Deklination | Fourth declension
complete: false
syntax: false
drills:
  - declension-4
