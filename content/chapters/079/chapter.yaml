title: Amīcī fīdī
topic: Indefinitpronomen | Indefinite pronouns
complete: true
syntax: false
drills:
  - quisque sg
  - uterque+consul uterque+ripa uterque+oppidum uterque+manus uterque+frater sg
  - quisquam m gen/dat/acc
  - quicumque
  - quivis sg
  - nemo/uterque dat/acc sg
