title: Simōnidēs
topic: Unpersönliche Verben | Impersonal verbs
complete: false
syntax: false
drills:
  - meminisse/odisse/coepisse
  - decet/pudet/libet/paenitet
