title: Homō molestus
topic: aliquis, quīdam | aliquis, quīdam
complete: true
syntax: false
drills:
  - aliquis sg
  - quidam
  - quidam+senator quidam+femina quidam+oppidum quidam+poeta quidam+urbs
  - aliquis+amicus aliquis+fabula aliquis+senex aliquis+navis gen/dat/acc/abl
