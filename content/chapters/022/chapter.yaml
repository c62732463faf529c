title: Sabīnae
topic: Weitere Perfektformen | Other perfects
complete: false
syntax: false
drills:
  - perfect-other perf
  - verb perf inf
