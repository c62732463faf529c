title: Ariadnē
topic: Potentialis, Deliberativ | Potential and deliberative
complete: false
syntax: true
drills:
  - verb pres/perf subj
