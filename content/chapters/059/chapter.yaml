title: Ōrnāmenta
topic: Superlativ | Superlative
complete: false
syntax: false
drills:
  - adjective superl
