title: Dīdō
topic: Plusquamperfekt | Pluperfect
complete: false
syntax: false
drills:
  - verb plup
