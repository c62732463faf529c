title: Sibylla
topic: Futur I auf -bō | Future in -bō
complete: true
syntax: false
drills:
  - verb-1 fut
  - complere/videre/habere/manere/respondere/monere fut
  - esse/posse/prodesse/interesse fut
  - ire/redire/confirmare/conservare fut
