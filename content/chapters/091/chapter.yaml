title: Īdūs Mārtiae
topic: Fürchten und Hindern | Fearing and preventing
complete: true
syntax: true
drills:
  - obstare/pertimescere/praedicere/repugnare/percutere/concidere/opponere/revenire pres subj
  - obstare/pertimescere/praedicere/repugnare/percutere/concidere/opponere/revenire impf subj
  - obstare/pertimescere/praedicere/coniurare/percutere/concidere/opponere/revenire perf/plup subj
