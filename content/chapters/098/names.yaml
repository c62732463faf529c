Britanni:
  name: Britannī, Britannōrum m.
  de: Britannier
  en: Britons
Atticus:
  name: Atticus, Atticī m.
  de: Atticus (ein Freund Ciceros)
  en: Atticus (a friend of Cicero)
