title: Britannia
topic: Historisches Präsens | Historic present
complete: false
syntax: true
drills:
  - verb pres/perf ptcp
