title: In tabernā
topic: Befehle und Fragen | Commands and questions
complete: true
syntax: false
drills:
  - verb-1 imp
  - verb-2 imp
  - amicus/servus/dominus/filius/catulus voc sg
