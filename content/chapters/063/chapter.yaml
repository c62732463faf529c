title: Philēmōn et Baucis
topic: Pronominaladjektive | Pronominal adjectives
complete: true
syntax: false
drills:
  - alter/uter/neuter/ullus gen/dat sg
  - alter+ovum uter+manus neuter+frater ullus+mora alter+ramus uter+consilium neuter+anus sg
  - alter/uter/neuter/ullus/alius nom/acc/abl sg
  - unus/solus/totus/nullus gen/dat sg
