title: Mūrus Rōmae
topic: s- und Dehnungsperfekt | More perfect stems
complete: false
syntax: false
drills:
  - perfect-s perf
  - perfect-long perf
