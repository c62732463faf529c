title: In Verrem
topic: Stilmittel | Figures of speech
complete: false
syntax: true
drills:
  - verb subj
