title: Lupus et canis
topic: velle, nōlle, mālle | velle, nōlle, mālle
complete: true
syntax: false
drills:
  - velle pres
  - nolle pres ind/imp
  - malle pres
  - velle/nolle/malle impf/fut
  - velle/nolle/malle perf/plup
