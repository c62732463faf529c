title: Vulpēs et corvus
topic: is, ea, id | is, ea, id
complete: true
syntax: false
drills:
  - is
  - is+corvus is+arbor is+rostrum is+praeda is+rex is+donum
