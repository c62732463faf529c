Sphinx:
  name: Sphinx, Sphingis f.
  de: Sphinx
Oedipus:
  name: Oedipus, Oedipī m.
  de: Ödipus
  en: Oedipus
Thebae:
  name: Thēbae, Thēbārum f.; locative
  de: Theben
  en: Thebes
Thebanus:
  adj: Thēbānus, Thēbāna, Thēbānum
  de: thebanisch, Thebaner
  en: Theban
Numa:
  name: Numa, Numae m.
  de: Numa
Paris:
  name: Paris, Paridis m.
  de: Paris
