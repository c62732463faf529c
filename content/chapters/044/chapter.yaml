title: Prōserpina
topic: Plusquamperfekt Passiv | Pluperfect passive
complete: true
syntax: false
drills:
  - abducere/requirere/arcessere/educere/circumdare/rapere plup pass
  - abducere/requirere/arcessere/educere/invenire/liberare futp pass
  - carpere/requirere/permittere/concedere/circumdare/mittere perf inf pass
  - carpere/permittere/concedere/circumdare/facere/scribere plup/futp pass 3
