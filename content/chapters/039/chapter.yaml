title: Orpheus
topic: Futur II, Bedingungssätze | Future perfect, conditions
complete: true
syntax: false
drills:
  - perfect-v/perfect-u futp
  - perfect-s/perfect-long/perfect-other futp
  - canere/mordere/perdere/commovere/respicere/reducere/vetare/fingere/exstinguere futp
  - esse/posse/redire/venire/dare/facere futp
