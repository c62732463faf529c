title: Duodecim tabulae
topic: Supinum, Kurzformen | Supine, short forms
complete: true
syntax: false
drills:
  - deportare/salutare/spectare/rogare/petere/dormire/emere/oppugnare/nuntiare/venari/queri/ludere supine acc
  - deportare/sancire/commodare/dissolvere/intercipere/concludere/admovere fut imp act
  - dicere/facere/audire/videre/cognoscere/intellegere/memorare/invenire supine abl
  - esse/ire/scire/dare/facere/habere fut imp act
