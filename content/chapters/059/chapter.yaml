title: Ōrnāmenta
topic: Superlativ | Superlative
complete: true
syntax: false
drills:
  - pretiosus/formosus/splendidus/elegans/illustris/modestus/fortis/felix superl
  - celeber/pulcher/miser/acer/celer superl
  - humilis/dissimilis/gracilis/facilis/difficilis/similis superl
  - pretiosus+gemma pulcher+ornamentum celeber+urbs difficilis+iter fortis+adversarius modestus+matrona superl
