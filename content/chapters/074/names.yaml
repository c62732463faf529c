Arachne:
  name: Arachnē, Arachnēs f.
  de: Arachne (eine Weberin)
  en: Arachne (a weaver)
Penelope:
  name: Pēnelopē, Pēnelopēs f.
  de: Penelope (Frau des Odysseus)
  en: Penelope (wife of Ulysses)
Pompeius:
  name: Pompēius, Pompēiī m.
  de: Pompeius
  en: Pompey
