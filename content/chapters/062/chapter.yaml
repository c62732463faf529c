title: Promētheus
topic: ferre und Komposita | ferre and its compounds
complete: true
syntax: false
drills:
  - ferre pres
  - ferre/verb-ferre-compound perf/plup
  - verb-ferre-compound pres 2/3
  - ferre/verb-ferre-compound pres/perf pass 3
  - ferre/verb-ferre-compound impf/fut
  - ferre/verb-ferre-compound pres imp
