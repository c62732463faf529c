title: Androclus
topic: Participium coniunctum | Perfect participle phrases
complete: false
syntax: true
drills:
  - verb perf ptcp
