title: Midās
topic: Konjunktiv Imperfekt | Imperfect subjunctive
complete: false
syntax: false
drills:
  - verb impf subj
