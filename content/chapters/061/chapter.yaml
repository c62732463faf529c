title: Atalanta
topic: Steigerung der Adverbien | Comparison of adverbs
complete: true
syntax: false
drills:
  - velox/celer/fortis/gravis/acer/diligens/vehemens/audax/facilis/prudens adv comp/superl
  - longus/clarus/tardus/pulcher/callidus/altus/iustus/modestus adv comp/superl
  - bonus/malus/magnus/parvus/multus adv comp/superl
  - saepe/diu/libenter comp/superl
