title: Aqua Appia
topic: Gerundivum | Gerundive
complete: true
syntax: false
drills:
  - reficere+navis construere+aquaeductus haurire+aqua distribuere+donum administrare+provincia tingere+toga colere+arvum reficere+balneum gerundive gen/acc/abl
  - reficere/construere/haurire/perducere/distribuere/locare/administrare/tingere gerundive gen/acc/abl
  - capere+urbs legere+epistula videre+amicus munire+via transire+amnis adipisci+palma gerundive gen/acc/abl
