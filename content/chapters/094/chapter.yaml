title: Ariovistus
topic: Indirekte Rede | Extended indirect speech
complete: true
syntax: true
drills:
  - renuntiare/lacessere/congredi/pendere-pay/edicere/denuntiare/indicere/decertare/interdicere/enuntiare pres/impf subj 3
  - renuntiare/lacessere/congredi/pendere-pay/edicere/denuntiare/indicere/decertare/interdicere/enuntiare perf/fut inf
  - renuntiare/lacessere/pendere-pay/edicere/denuntiare/indicere/decertare/interdicere/enuntiare perf/plup subj 3
