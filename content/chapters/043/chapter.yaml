title: Sub iugum
topic: PPP, Perfekt Passiv | Perfect passive
complete: true
syntax: false
drills:
  - includere/circumvenire/revocare/mittere/capere/vincere/monere perf pass
  - includere+legio circumvenire+hostis proponere+condicio tribuere+praemium scribere+epistula capere+oppidum perf ptcp
  - ducere/videre/facere/proponere/adhibere/tribuere/indicare perf pass 3
