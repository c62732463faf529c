title: Ars memoriae
topic: Unpersönliche Verben | Impersonal verbs
complete: true
syntax: false
drills:
  - meminisse/odisse/coepisse perf act
  - pudet/paenitet/decet/libet/piget impf/fut/perf
  - meminisse/odisse/coepisse plup/futp act
  - pudet/paenitet/decet/libet/taedet/piget/miseret pres/impf subj
