title: Horātius in ponte
topic: Adjektive der 3. Deklination | Third-declension adjectives
complete: true
syntax: false
drills:
  - omnis/fortis/gravis/brevis/facilis/difficilis/similis/nobilis/incolumis
  - fortis+vir omnis+animal gravis+vulnus brevis+epistula difficilis+lingua nobilis+femina
  - acer/celer/ingens/felix/audax
  - fortis+puella acer+pugna celer+equus ingens+templum felix+mater audax+consilium
