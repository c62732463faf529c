title: Daphnē
topic: fierī | fierī
complete: false
syntax: false
drills:
  - fieri pres/impf/fut ind/subj
