Daphne:
  name: Daphnē, Daphnēs f.
  de: Daphne (eine Nymphe)
  en: Daphne (a nymph)
Cupido:
  name: Cupīdō, Cupīdinis m.
  de: Cupido (Amor, der Liebesgott)
  en: Cupid (the god of love)
Cincinnatus:
  name: Cincinnātus, Cincinnātī m.
  de: Cincinnatus
