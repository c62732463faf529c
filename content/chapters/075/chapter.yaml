title: Dāmoclēs
topic: Weitere Deponentien | More deponents
complete: false
syntax: false
drills:
  - verb-3-deponent
  - verb-3-io-deponent/verb-4-deponent
