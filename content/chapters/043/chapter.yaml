title: Sub iugum
topic: PPP, Perfekt Passiv | Perfect passive
complete: false
syntax: false
drills:
  - verb perf pass
