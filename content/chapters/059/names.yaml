Scipio:
  name: Scīpiō, Scīpiōnis m.
  de: Scipio (der Sieger über Hannibal)
  en: Scipio (who defeated Hannibal)
Aegyptus:
  name: Aegyptus, Aegyptī f.
  de: Ägypten
  en: Egypt
Campanus:
  adj: Campānus, Campāna, Campānum
  de: kampanisch, aus Kampanien
  en: Campanian, from Campania
Tiberius:
  name: Tiberius, Tiberiī m.
  de: Tiberius
Gaius:
  name: Gāius, Gāiī m.
  de: Gaius
Gracchus:
  name: Gracchus, Gracchī m.; hasPlural
  de: Gracchus, (Plural) die Gracchen
  en: Gracchus, (plural) the Gracchi
