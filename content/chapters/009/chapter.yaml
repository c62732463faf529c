title: Fīdus in forō
topic: Dativ | Dative
complete: true
syntax: false
drills:
  - declension-1 dat
  - declension-2 dat
