title: Arachnē
topic: Deponentien | Deponent verbs
complete: true
syntax: false
drills:
  - verb-1-deponent pres/impf/fut
  - verb-2-deponent pres/impf/fut
  - deponent perf/plup
  - deponent pres/impf subj
  - conari/hortari/vereri/intueri/fateri/precari/imitari/tueri/confiteri pres ind/imp
