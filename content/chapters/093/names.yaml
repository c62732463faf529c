Pompeius:
  name: Pompēius, Pompēiī m.
  de: Pompeius
  en: Pompey
Ravenna:
  name: Ravenna, Ravennae f.; locative
  de: Ravenna (eine Stadt in Caesars Provinz)
  en: Ravenna (a town in Caesar's province)
Rubico:
  name: Rubicō, Rubicōnis m.
  de: Rubikon
  en: Rubicon
Rhodanus:
  name: Rhodanus, Rhodanī m.
  de: Rhone
  en: Rhône
Saturnalia:
  name: Sāturnālia, Sāturnālium n.
  de: Saturnalien
  en: Saturnalia
Alpes:
  name: Alpēs, Alpium f.
  de: Alpen
  en: Alps
Perseus:
  name: Perseus, Perseī m.
  de: Perseus
Atticus:
  name: Atticus, Atticī m.
  de: Atticus
Socrates:
  name: Sōcratēs, Sōcratis m.
  de: Sokrates
  en: Socrates
