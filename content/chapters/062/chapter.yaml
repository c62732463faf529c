title: Promētheus
topic: ferre | ferre
complete: false
syntax: false
drills:
  - ferre/verb-ferre-compound
