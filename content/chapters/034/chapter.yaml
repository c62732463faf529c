title: Cloelia
topic: Adverbien | Adverbs
complete: true
syntax: false
drills:
  - longus/stultus/superbus/cupidus/pulcher/miser/liber-free/callidus/clarus/tardus/latus-wide/iustus/bonus/malus adv
  - fortis/gravis/brevis/acer/celer/felix/audax/similis/crudelis/turpis adv
