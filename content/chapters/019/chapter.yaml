title: Lepus et testūdō
topic: AcI | Indirect statement
complete: false
syntax: true
drills:
  - noun acc
