title: Īdūs Mārtiae
topic: Fürchten und Hindern | Fearing and hindering
complete: false
syntax: true
drills:
  - verb pres/impf subj
