title: Nāvicula
topic: Ablativ | Ablative
complete: true
syntax: false
drills:
  - noun abl
