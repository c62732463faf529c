title: Iūs iūrandum
topic: Verschränkte Relativsätze | Interlaced relative clauses
complete: true
syntax: true
drills:
  - qui gen/dat/acc/abl
  - celare/comperire/conciliare/fovere/excogitare/dirigere/succurrere/dissimulare perf inf
  - comperire/fovere/dirigere/succurrere/dissimulare/prosequi perf
