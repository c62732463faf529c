title: Phaethōn
topic: Konjunktiv Plusquamperfekt | Pluperfect subjunctive
complete: true
syntax: false
drills:
  - perfect-s/perfect-long/perfect-other plup subj
  - perfect-v/perfect-u plup subj
  - esse/posse/velle/ferre/dare/venire/facere plup subj
  - deterrere/excutere/detrahere/servare/monere/capere plup subj pass
