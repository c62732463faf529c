title: Vulpēs et corvus
topic: is, ea, id | is, ea, id
complete: false
syntax: false
drills:
  - is
