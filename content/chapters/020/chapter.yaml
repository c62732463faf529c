title: Rōmulus et Remus
topic: v- und u-Perfekt | Perfect in -vī and -uī
complete: true
syntax: false
drills:
  - perfect-v perf
  - perfect-u perf
  - verb-1/verb-4 perfect-v perf
  - verb-2/verb-3 perfect-u perf
  - esse/posse perf
