title: Phaethōn
topic: Konjunktiv Plusquamperfekt | Pluperfect subjunctive
complete: false
syntax: false
drills:
  - verb plup subj
