title: Marius exsul
topic: cum-Sätze | Clauses with cum
complete: true
syntax: true
drills:
  - abdere/occultare/exclamare/tremere/abicere/silere/serere/firmare/scindere plup subj
  - abdere/occultare/exclamare/tremere/abicere/silere/circumire/firmare/scindere impf subj
  - abdere/occultare/tremere/abicere/silere/serere/firmare/scindere pres/perf subj
