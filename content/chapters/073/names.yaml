Athenodorus:
  name: Athēnodōrus, Athēnodōrī m.
  de: Athenodorus (ein Philosoph)
  en: Athenodorus (a philosopher)
Saturnus:
  name: Sāturnus, Sāturnī m.
  de: Saturn (ein römischer Gott)
  en: Saturn (a Roman god)
