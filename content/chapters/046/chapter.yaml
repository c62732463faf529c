title: Pyrrhus
topic: u-Deklination | Fourth declension
complete: true
syntax: false
drills:
  - exercitus/manus/impetus/magistratus/vultus/portus/casus
  - metus/equitatus/senatus/adventus/usus sg
  - cornu/domus
  - parvus+manus magnus+exercitus acer+impetus longus+cornu tutus+portus novus+domus
