title: In viā
topic: Akkusativ | Accusative
complete: true
syntax: false
drills:
  - noun acc
