title: Sōl et ventus
topic: Komparativ | Comparative
complete: true
syntax: false
drills:
  - validus/longus/altus/laetus/clarus/pulcher/miser/durus comp
  - lenis/vehemens/viridis/fortis/gravis/brevis/felix/acer comp
  - validus+equus lenis+aura vehemens+imber longus+pallium acer+frigus gravis+aestus comp
  - prior/superior/inferior/interior/ulterior/citerior/posterior
