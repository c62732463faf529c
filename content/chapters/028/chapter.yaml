title: Mālum aureum
topic: Imperfekt oder Perfekt | Imperfect or perfect
complete: true
syntax: true
drills:
  - verb impf
  - verb perf
