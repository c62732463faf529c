title: Helvētiī
topic: Lange Perioden | Long periods
complete: false
syntax: true
drills:
  - verb impf/plup subj
