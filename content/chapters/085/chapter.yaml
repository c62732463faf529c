title: Numa et Ēgeria
topic: NcI | Nominative with infinitive
complete: true
syntax: true
drills:
  - videri/dicere/putare/tradere/ferre/iubere pres/impf pass 3
  - memorare/immolare/venerari/dedicare/sonare/libare/invehere/partiri/esse perf inf
  - videri/iubere pres/impf/perf pass
