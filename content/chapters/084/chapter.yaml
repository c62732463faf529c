title: Catō
topic: Gerundivum mit esse | Gerundive of obligation
complete: false
syntax: true
drills:
  - verb gerundive nom/acc
