title: Librī Sibyllīnī
topic: Zahlen und Zeit | Numbers and time
complete: true
syntax: false
drills:
  - duo+consul duo+legio duo+templum
  - tres+dies tres+hora
  - primus+lux tertius+annus quartus+hora quintus+mensis acc/abl sg
  - duo/mille
