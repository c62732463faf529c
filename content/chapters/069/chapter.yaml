title: Sīrēnēs
topic: Finalsätze | Purpose clauses
complete: false
syntax: true
drills:
  - verb pres/impf subj
