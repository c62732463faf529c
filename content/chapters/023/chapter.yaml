title: Narcissus
topic: Reflexivpronomen | Reflexives
complete: true
syntax: true
drills:
  - se dat
  - suus+imago suus+flos suus+spelunca suus+collum suus+virtus gen/dat/acc/abl
  - suus gen/dat/acc/abl
  - is gen/dat/acc
