title: Daedalus
topic: Sinnrichtungen des Partizips | Meanings of participles
complete: false
syntax: true
drills:
  - verb pres ptcp
  - verb perf ptcp
