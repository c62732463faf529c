title: Horātiī et Cūriātiī
topic: hic und ille | hic and ille
complete: true
syntax: false
drills:
  - hic-this
  - ille
  - unus/solus/totus/nullus gen/dat sg
  - hic-this+certamen ille+vir hic-this+legio ille+negotium hic-this+ordo ille+facinus
