Samnites:
  name: Samnītēs, Samnītium m.
  de: die Samniten (ein Bergvolk in Italien)
  en: the Samnites (a mountain people of Italy)
Pontius:
  name: Pontius, Pontiī m.
  de: Pontius
Luceria:
  name: Lūceria, Lūceriae f.; locative
  de: Luceria
