Scorpus:
  name: Scorpus, Scorpī m.
  de: Scorpus (ein Wagenlenker)
  en: Scorpus (a charioteer)
Fuscus:
  name: Fuscus, Fuscī m.
  de: Fuscus (ein Wagenlenker)
  en: Fuscus (a charioteer)
Tarquinius:
  name: Tarquinius, Tarquiniī m.
  de: Tarquinius
  en: Tarquin
