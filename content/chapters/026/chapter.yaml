title: Eurōpa
topic: i-Stämme | i-stems
complete: false
syntax: false
drills:
  - noun-3-mixed
  - noun-3-i/noun-3-i-neuter/vis
