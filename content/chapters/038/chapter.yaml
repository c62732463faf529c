title: Anchīsēs
topic: Futur I auf -am | Future in -am
complete: true
syntax: false
drills:
  - verb-3 fut
  - audire/venire/invenire/dormire/custodire/scire fut
  - crescere/noscere/instituere/expellere/statuere/dicere/mittere fut
  - conicere/capere/facere/accipere/fugere fut
