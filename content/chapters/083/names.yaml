Claudius:
  name: Claudius, Claudiī m.
  de: Claudius (Appius Claudius, Zensor 312 v. Chr.)
  en: Claudius (Appius Claudius, censor in 312 BC)
Gaius:
  name: Gāius, Gāiī m.
  de: Gaius
Plautius:
  name: Plautius, Plautiī m.
  de: Plautius (Zensor 312 v. Chr.)
  en: Plautius (censor in 312 BC)
