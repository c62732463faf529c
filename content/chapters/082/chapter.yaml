title: Dēmosthenēs
topic: Gerundium | Gerund
complete: false
syntax: false
drills:
  - verb gerund
