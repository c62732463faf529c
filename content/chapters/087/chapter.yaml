title: Mūcius Scaevola
topic: Dativ und Ablativ | Dative and ablative
complete: true
syntax: true
drills:
  - subsidium/impedimentum/decus/dedecus/detrimentum/commodum/scriba/lictor/praeco/usus/salus dat sg
  - magnus+virtus ingens+corpus acutus+securis parvus+stipendium ignavus+animus clarus+cognomen abl
  - impedimentum/decus/commodum/scriba/stipendium/cognomen/lictor/securis/praeco dat/abl
