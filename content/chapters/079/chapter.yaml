title: Amīcī fīdī
topic: Indefinitpronomen | Indefinite pronouns
complete: false
syntax: false
drills:
  - quisque
  - uterque
  - quisquam/quicumque
