title: Sāturnālia
topic: Konjunktiv Präsens | Present subjunctive
complete: false
syntax: false
drills:
  - verb pres subj
