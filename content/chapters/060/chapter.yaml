title: Croesus et Solōn
topic: Unregelmäßige Steigerung | Irregular comparison
complete: false
syntax: false
drills:
  - bonus/malus/magnus/parvus comp/superl
