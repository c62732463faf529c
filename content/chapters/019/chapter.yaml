title: Lepus et testūdō
topic: AcI | Indirect statement
complete: true
syntax: true
drills:
  - noun acc
  - laetus+victor tardus+testudo superbus+lepus certus+victoria acc
