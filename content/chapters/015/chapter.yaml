title: Leō et mūs
topic: Personalpronomen, posse | Personal pronouns, posse
complete: true
syntax: true
drills:
  - ego dat/acc/abl
  - posse pres sg
  - nos/vos dat/abl
  - tu dat/acc/abl
  - posse pres pl
