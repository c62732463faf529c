title: Narcissus
topic: Reflexivpronomen | Reflexives
complete: false
syntax: true
drills:
  - suus
  - se
