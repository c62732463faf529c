title: Iūs iūrandum
topic: Verschränkte Relativsätze | Interlaced relatives
complete: false
syntax: true
drills:
  - qui
  - verb perf inf
