Horatius:
  name: Horātius, Horātiī m.
  de: Horaz (ein römischer Dichter)
  en: Horace (a Roman poet)
Maecenas:
  name: Maecēnās, Maecēnātis m.
  de: Maecenas (ein reicher Förderer der Dichter)
  en: Maecenas (a rich patron of poets)
Fuscus:
  name: Fuscus, Fuscī m.
  de: Fuscus
