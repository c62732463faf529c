title: Aenēās
topic: īre, Ortsangaben | īre, place names
complete: false
syntax: false
drills:
  - ire/verb-ire-compound
