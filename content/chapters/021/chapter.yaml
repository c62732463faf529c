title: Mūrus Rōmae
topic: s- und Dehnungsperfekt | More perfect stems
complete: true
syntax: false
drills:
  - perfect-s perf
  - perfect-long perf
