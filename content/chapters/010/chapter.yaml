title: Rāna et taurus
topic: Adjektive | Adjectives
complete: true
syntax: false
drills:
  - adjective-1-2
  - magnus+taurus parvus+rana magnus+templum bonus+nauta malus+herba novus+donum laetus+puer longus+via iratus+magister superbus+domina
