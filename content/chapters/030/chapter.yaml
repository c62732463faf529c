title: Sphinx
topic: Relativer Satzanschluss | Connecting relative
complete: true
syntax: true
drills:
  - quis
  - qui
