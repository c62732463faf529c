title: Fīdus in forō
topic: Der Dativ | The dative
complete: false
syntax: false
drills:
  - declension-1 dat
  - declension-2 dat
