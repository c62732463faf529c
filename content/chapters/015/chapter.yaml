title: Leō et mūs
topic: Personalpronomen, posse | Personal pronouns, posse
complete: false
syntax: false
drills:
  - ego/tu gen/dat/acc/abl
  - posse pres
  - nos/vos dat/acc/abl
  - noun-3
