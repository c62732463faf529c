title: Cincinnātus
topic: e-Deklination | Fifth declension
complete: true
syntax: false
drills:
  - res/dies
  - declension-5 sg
  - publicus+res longus+dies magnus+spes primus+acies omnis+res
