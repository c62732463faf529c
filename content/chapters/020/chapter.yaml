title: Rōmulus et Remus
topic: v- und u-Perfekt | Perfect in -vī and -uī
complete: false
syntax: false
drills:
  - perfect-v perf
  - perfect-u perf
