title: Mālum aureum
topic: Imperfekt oder Perfekt | Imperfect or perfect
complete: false
syntax: true
drills:
  - verb impf
  - verb perf
