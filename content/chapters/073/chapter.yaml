title: Domus īnfāmis
topic: Indirekte Fragen | Indirect questions
complete: false
syntax: true
drills:
  - verb subj
