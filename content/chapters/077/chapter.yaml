title: Daphnē
topic: fierī, doppelter Akkusativ | fierī, double accusative
complete: true
syntax: false
drills:
  - fieri pres/impf/fut
  - fieri pres/impf subj
  - creare/nominare/declarare/designare/spernere pres/perf pass
  - fieri pres/fut/perf/plup
