title: Vesuvius
topic: Briefe und Daten | Letters and dates
complete: false
syntax: true
drills:
  - verb impf/plup
