title: Scīpiōne duce
topic: Nominaler Abl. abs. | Nominal ablative absolute
complete: true
syntax: true
drills:
  - auctor/testis/dux/consul/rex/iudex/praetor abl
  - conscius+soror invitus+pater vivus+rex ignarus+mater dexter+latus-side sinister+manus infestus+exercitus abl
  - colloquium/pedes/latus-side/tuba/vallum/turris/triumphus/crudelitas abl
