title: Via mūnītur
topic: Präsens Passiv | Present passive
complete: true
syntax: false
drills:
  - verb pres pass 3
  - vocare/laudare/portare/monere/terrere/docere pres pass
  - mittere/ducere/defendere/tegere/deducere pres pass 1/2
  - audire/custodire/punire/capere/rapere pres pass 1/2
