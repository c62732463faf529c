title: Coniūrātiō
topic: Historischer Infinitiv | Historic infinitive
complete: true
syntax: true
drills:
  - sollicitare/concitare/tractare/coercere/trucidare pres inf pass
  - sollicitare/largiri/concitare/coercere/eloqui/procurrere/cubare impf 3
  - largiri/tractare/coercere/patefacere/eloqui/trucidare perf/fut ptcp acc
