title: Atalanta
topic: Steigerung der Adverbien | Comparison of adverbs
complete: false
syntax: false
drills:
  - adjective adv comp/superl
