title: Diogenēs
topic: Funktionen des Genitivs | Uses of the genitive
complete: true
syntax: true
drills:
  - philosophia/ignominia/egestas/modestia/dolium/vitis/vertex/ludibrium/interitus/vetustas gen
  - imperitus+nauta inops+agricola modicus+pretium parcus+senex magnus+virtus totus+urbs bonus+rex immemor+amicus gen
