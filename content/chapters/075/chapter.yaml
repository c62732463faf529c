title: Dāmoclēs
topic: Weitere Deponentien | More deponents
complete: true
syntax: false
drills:
  - verb-3-deponent pres/impf/fut
  - verb-3-io-deponent/verb-4-deponent pres/impf/fut
  - loqui/sequi/pati/uti/experiri/proficisci/egredi/nasci/queri/fungi/oblivisci perf/plup
  - verb-3-deponent/verb-3-io-deponent/verb-4-deponent pres/impf subj
  - loqui/sequi/uti/experiri/proficisci/egredi/oblivisci pres ind/imp
