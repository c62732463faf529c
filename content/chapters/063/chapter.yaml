title: Philēmōn et Baucis
topic: Pronominaladjektive | Pronominal adjectives
complete: false
syntax: false
drills:
  - adjective-pronominal
