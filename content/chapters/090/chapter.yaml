title: Coriolānus
topic: Relativsätze im Konjunktiv | Subjunctive relative clauses
complete: true
syntax: true
drills:
  - repudiare/ulcisci/profugere/supplicare/placare/deprecari/mollire/conquirere/fraudare pres subj
  - repudiare/ulcisci/profugere/supplicare/placare/deprecari/mollire/conquirere/fraudare impf subj
  - repudiare/sufficere/profugere/placare/mollire/conquirere/fraudare perf/plup subj 3
