title: Domus horribilis
topic: Indirekte Fragen | Indirect questions
complete: true
syntax: true
drills:
  - verb pres subj
  - verb perf subj
  - verb impf subj
  - verb plup subj
