title: Niobē
topic: Konsekutivsätze | Result clauses
complete: false
syntax: true
drills:
  - verb pres/impf subj
