title: Homō molestus
topic: aliquis, quīdam | aliquis, quīdam
complete: false
syntax: false
drills:
  - aliquis
  - quidam
