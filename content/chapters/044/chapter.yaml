title: Prōserpina
topic: Plusquamperfekt Passiv | Pluperfect passive
complete: false
syntax: false
drills:
  - verb plup pass
  - verb futp pass
