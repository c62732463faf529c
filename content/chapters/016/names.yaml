Arion:
  name: Arīōn, Arīonis m.
  de: Arion (ein griechischer Dichter)
  en: Arion (a Greek poet)
Periander:
  name: Periander, Periandrī m.
  de: Periander (Herrscher von Korinth)
  en: Periander (ruler of Corinth)
