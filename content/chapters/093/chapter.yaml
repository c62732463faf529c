title: Ālea iacta est
topic: Modus im Nebensatz | Mood in subordinate clauses
complete: true
syntax: true
drills:
  - traicere/subsistere/intercedere/surripere/deridere/reponere/aequare pres/impf subj
  - traicere/subsistere/intercedere/surripere/deridere/reponere/aequare pres/perf/futp ind
  - traicere/subsistere/intercedere/surripere/deridere/reponere/aequare perf/plup subj
