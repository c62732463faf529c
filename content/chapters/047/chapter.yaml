title: Librī Sibyllīnī
topic: Zahlen und Zeit | Numbers and time
complete: false
syntax: false
drills:
  - numeral
