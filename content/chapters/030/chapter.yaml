title: Sphinx
topic: Relativer Satzanschluss | Connecting relative
complete: false
syntax: true
drills:
  - quis
  - qui
