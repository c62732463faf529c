title: Lupus et canis
topic: velle, nōlle, mālle | velle, nōlle, mālle
complete: false
syntax: false
drills:
  - velle
  - nolle
  - malle
