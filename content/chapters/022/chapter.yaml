title: Sabīnae
topic: Weitere Perfektformen | Other perfects
complete: true
syntax: false
drills:
  - perfect-other perf
  - verb perf inf
  - dare/stare/currere/cadere/discere/tradere/pellere/tangere perf
