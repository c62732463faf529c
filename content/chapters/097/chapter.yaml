title: Helvētiī
topic: Lange Perioden | Long sentences
complete: true
syntax: true
drills:
  - incolere/praemittere/intercludere/hiemare/pacare/populari/demere/concipere impf/plup subj
  - praemittere/intercludere/pacare/recreare/populari/suspendere perf ptcp abl
  - praemittere/intercludere/hiemare/recreare/demere/concipere/suspendere perf/plup
