title: Ānserēs
topic: Imperfekt und Futur Passiv | Imperfect and future passive
complete: true
syntax: false
drills:
  - obsidere/repellere/perterrere/deicere/removere/laudare/audire impf pass
  - obsidere/perterrere/removere/vocare/servare fut pass
  - repellere/deicere/eicere/mittere/punire fut pass
  - expugnare/perterrere/deicere/removere/repetere/munire pres inf pass
