title: Scīpiōne duce
topic: Nominaler Abl. abs. | Nominal ablative absolute
complete: false
syntax: true
drills:
  - noun abl
