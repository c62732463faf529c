title: Aquae Rōmae
topic: Gerundivum | Gerundive
complete: false
syntax: false
drills:
  - verb gerundive
