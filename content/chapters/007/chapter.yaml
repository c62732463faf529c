title: Cēna
topic: Genitiv | Genitive
complete: true
syntax: false
drills:
  - declension-1 gen
  - declension-2 gen
