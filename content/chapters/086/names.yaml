Diogenes:
  name: Diogenēs, Diogenis m.
  de: Diogenes (griechischer Philosoph)
  en: Diogenes (a Greek philosopher)
Alexander:
  name: Alexander, Alexandrī m.
  de: Alexander (der Große, König von Makedonien)
  en: Alexander (the Great, king of Macedon)
Corinthus:
  name: Corinthus, Corinthī f.; locative
  de: Korinth
  en: Corinth
Icarus:
  name: Īcarus, Īcarī m.
  de: Ikarus
  en: Icarus
Cincinnatus:
  name: Cincinnātus, Cincinnātī m.
  de: Cincinnatus
Augustus:
  name: Augustus, Augustī m.
  de: Augustus
