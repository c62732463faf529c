title: Cloelia
topic: Adverbien | Adverbs
complete: false
syntax: false
drills:
  - adjective-1-2 adv
  - adjective-3 adv
