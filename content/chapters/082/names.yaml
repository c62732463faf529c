Demosthenes:
  name: Dēmosthenēs, Dēmosthenis m.
  de: Demosthenes (griechischer Redner)
  en: Demosthenes (a Greek orator)
Atheniensis:
  adj: Athēniēnsis, Athēniēnse
  de: athenisch, Athener
  en: Athenian
Satyrus:
  name: Satyrus, Satyrī m.
  de: Satyros (ein Schauspieler)
  en: Satyrus (an actor)
Plautus:
  name: Plautus, Plautī m.
  de: Plautus (römischer Komödiendichter)
  en: Plautus (a Roman writer of comedies)
Cyclops:
  name: Cyclōps, Cyclōpis m.
  de: Kyklop
  en: Cyclops
