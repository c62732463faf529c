title: Dē tempore
topic: Vergleichssätze | Comparison clauses
complete: true
syntax: true
drills:
  - tantus+iactura talis+exemplum quantus+similitudo qualis+ultio
  - tranquillus/securus/otiosus/sublimis comp
  - terere/reparare/vindicare/disputare/castigare/comprimere/inscribere pres/perf subj
