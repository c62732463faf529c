Seneca:
  name: Seneca, Senecae m.
  de: Seneca
Lucilius:
  name: Lūcīlius, Lūcīliī m.
  de: Lucilius (ein Freund Senecas)
  en: Lucilius (a friend of Seneca)
