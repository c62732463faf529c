title: Ariovistus
topic: Indirekte Rede | Indirect speech
complete: false
syntax: true
drills:
  - verb subj
  - verb perf/fut inf
