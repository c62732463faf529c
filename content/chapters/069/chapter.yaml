title: Sīrēnēs
topic: Final- und Begehrsätze | Purpose, indirect commands
complete: true
syntax: true
drills:
  - obsecrare/praecipere/allicere/providere/impetrare/mandare/impellere/invadere/pulsare pres subj
  - obsecrare/praecipere/allicere/providere/impetrare/mandare/impellere/invadere/pulsare impf subj
