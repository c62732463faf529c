title: Horātiī
topic: hic und ille | hic and ille
complete: false
syntax: false
drills:
  - hic-this
  - ille
  - adjective-pronominal
