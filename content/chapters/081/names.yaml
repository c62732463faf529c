Regulus:
  name: Rēgulus, Rēgulī m.
  de: Regulus (römischer Feldherr)
  en: Regulus (a Roman general)
Punicus:
  adj: Pūnicus, Pūnica, Pūnicum
  de: punisch, karthagisch
  en: Punic, Carthaginian
Socrates:
  name: Sōcratēs, Sōcratis m.
  de: Sokrates
  en: Socrates
Fabricius:
  name: Fabricius, Fabriciī m.
  de: Fabricius
