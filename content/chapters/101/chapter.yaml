title: In Verrem
topic: Stilmittel | Figures of speech
complete: true
syntax: true
drills:
  - excusare/reservare/saevire/extendere/vadere/excludere pres/impf subj
  - excusare/reservare/extendere/excludere perf/plup subj
  - nefarius+accusator perspicuus+testimonium ingeniosus+defensio turpis+quaestus
