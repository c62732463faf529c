title: Croesus et Solōn
topic: Unregelmäßige Steigerung | Irregular comparison
complete: true
syntax: false
drills:
  - bonus/malus/magnus/parvus comp
  - bonus/malus/magnus/parvus/multus superl
  - melior+consilium maior+urbs peior+fortuna minor+frater optimus+poeta summus+gradus
  - melior/maior/peior/minor/plus
