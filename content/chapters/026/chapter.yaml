title: Eurōpa
topic: i-Stämme und Mischklasse | i-stems and mixed stems
complete: true
syntax: false
drills:
  - noun-3-mixed gen pl
  - noun-3-i-neuter
  - noun-3-mixed
  - vis
