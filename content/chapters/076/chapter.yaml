title: Pȳramus et Thisbē
topic: Semideponentien | Semi-deponents
complete: false
syntax: false
drills:
  - semi-deponent perf/plup
  - deponent ptcp
