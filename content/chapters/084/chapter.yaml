title: Catō
topic: Gerundivum mit esse | Gerundive of obligation
complete: true
syntax: true
drills:
  - evertere+oppidum carpere+ficus expetere+pax submittere+vox reficere+curia laudare+poeta legere+liber-book gerundive nom
  - evertere/expetere/submittere/implicare/delere/facere/audire gerundive nom/acc
