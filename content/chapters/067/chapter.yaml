title: Sāturnālia
topic: Konjunktiv Präsens | Present subjunctive
complete: true
syntax: false
drills:
  - verb-1 pres subj
  - accumbere/salire/figere/ferire/ridere/manere/facere/venire/dicere pres subj
  - esse/posse/ire/velle/nolle/ferre pres subj
  - oblectare/commendare/laudare/monere/mittere/capere/audire pres subj pass
