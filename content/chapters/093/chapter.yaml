title: Rubicō
topic: Modus im Nebensatz | Mood in clauses
complete: false
syntax: true
drills:
  - verb subj
