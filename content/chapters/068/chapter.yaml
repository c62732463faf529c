title: Pandōra
topic: Konjunktiv Perfekt, Verbot | Perfect subjunctive
complete: true
syntax: false
drills:
  - operire/inspicere/emittere/spargere/admonere/effundere/decedere/tangere/timere perf subj 2
  - operire/inspicere/emittere/remanere/admonere/effundere/confugere/vocare/audire perf subj 1/3
  - esse/posse/ferre/dare/facere/venire/dicere perf subj
  - emittere/admonere/servare/invenire/capere/laudare perf subj pass
