title: Rēgulus
topic: Partizip Futur | Future participle
complete: false
syntax: false
drills:
  - verb fut ptcp
  - verb fut inf
