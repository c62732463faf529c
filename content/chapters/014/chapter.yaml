title: Canis et imāgō
topic: 3. Deklination | Third declension
complete: true
syntax: false
drills:
  - noun-3 sg gen/dat/acc/abl
  - noun-3 pl
