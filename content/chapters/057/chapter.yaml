title: Geminī
topic: ipse, īdem, iste | ipse, īdem, iste
complete: true
syntax: false
drills:
  - ipse
  - idem
  - iste
  - idem+theatrum idem+persona idem+error iste+anulus iste+discrimen ipse+regina ipse+rex
