title: Sōl et ventus
topic: Komparativ | Comparative
complete: false
syntax: false
drills:
  - adjective comp
