title: Geminī
topic: ipse, īdem, iste | ipse, īdem, iste
complete: false
syntax: false
drills:
  - ipse
  - idem
  - iste
