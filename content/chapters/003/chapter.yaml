title: Forum
topic: Neutra, Nomen auf -er | Neuters, nouns in -er
complete: true
syntax: false
drills:
  - noun-2-um
  - noun-2-er
  - declension-2 nom/acc pl
