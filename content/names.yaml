# The cast
Fidus:
  name: Fīdus, Fīdī m.
  de: Fidus
Marcus:
  name: Mārcus, Mārcī m.
  de: Marcus
Iulia:
  name: Iūlia, Iūliae f.
  de: Julia
Quintus:
  name: Quīntus, Quīntī m.
  de: Quintus
Lucius:
  name: Lūcius, Lūciī m.
  de: Lucius
Titus:
  name: Titus, Titī m.
  de: Titus
Claudia:
  name: Claudia, Claudiae f.
  de: Claudia
Cornelia:
  name: Cornēlia, Cornēliae f.
  de: Cornelia
Davus:
  name: Dāvus, Dāvī m.
  de: Davus
Syra:
  name: Syra, Syrae f.
  de: Syra

# Romans
Caesar:
  name: Caesar, Caesaris m.
  de: Caesar
Cicero:
  name: Cicerō, Cicerōnis m.
  de: Cicero
Romulus:
  name: Rōmulus, Rōmulī m.
  de: Romulus
Remus:
  name: Remus, Remī m.
  de: Remus

# Gods and heroes
Iuppiter:
  name: Iuppiter, Iovis m.
  de: Jupiter
Iuno:
  name: Iūnō, Iūnōnis f.
  de: Juno
Minerva:
  name: Minerva, Minervae f.
  de: Minerva
Venus:
  name: Venus, Veneris f.
  de: Venus
Mars:
  name: Mārs, Mārtis m.
  de: Mars
Apollo:
  name: Apollō, Apollinis m.
  de: Apollo
Diana:
  name: Diāna, Diānae f.
  de: Diana
Neptunus:
  name: Neptūnus, Neptūnī m.
  de: Neptun
  en: Neptune
Mercurius:
  name: Mercurius, Mercuriī m.
  de: Merkur
  en: Mercury
Ceres:
  name: Cerēs, Cereris f.
  de: Ceres
Bacchus:
  name: Bacchus, Bacchī m.
  de: Bacchus
Vesta:
  name: Vesta, Vestae f.
  de: Vesta
Hercules:
  name: Herculēs, Herculis m.
  de: Herkules
  en: Hercules
Aeneas:
  name: Aenēās, Aenēae m.
  de: Aeneas
Ulixes:
  name: Ulixēs, Ulixis m.
  de: Odysseus
  en: Ulysses
Hannibal:
  name: Hannibal, Hannibalis m.
  de: Hannibal

# Peoples
Romanus:
  adj: Rōmānus, Rōmāna, Rōmānum
  de: römisch, Römer
  en: Roman
Graecus:
  adj: Graecus, Graeca, Graecum
  de: griechisch, Grieche
  en: Greek
  overrides: {adv: Graecē}
Latinus:
  adj: Latīnus, Latīna, Latīnum
  de: lateinisch, Latiner
  en: Latin
  overrides: {adv: Latīnē}
Troianus:
  adj: Trōiānus, Trōiāna, Trōiānum
  de: trojanisch, Trojaner
  en: Trojan
Gallus:
  name: Gallus, Gallī m.; hasPlural
  de: Gallier
  en: Gaul
Germanus:
  name: Germānus, Germānī m.; hasPlural
  de: Germane
  en: German
Poenus:
  name: Poenus, Poenī m.; hasPlural
  de: Punier, Karthager
  en: Carthaginian

# Places
Italia:
  name: Italia, Italiae f.
  de: Italien
  en: Italy
Graecia:
  name: Graecia, Graeciae f.
  de: Griechenland
  en: Greece
Gallia:
  name: Gallia, Galliae f.
  de: Gallien
  en: Gaul
Sicilia:
  name: Sicilia, Siciliae f.
  de: Sizilien
  en: Sicily
Africa:
  name: Āfrica, Āfricae f.
  de: Afrika
  en: Africa
Asia:
  name: Asia, Asiae f.
  de: Kleinasien
  en: Asia Minor
Hispania:
  name: Hispānia, Hispāniae f.
  de: Spanien
  en: Spain
Britannia:
  name: Britannia, Britanniae f.
  de: Britannien
  en: Britain
Troia:
  name: Trōia, Trōiae f.; locative
  de: Troja
  en: Troy
Athenae:
  name: Athēnae, Athēnārum f.; locative
  de: Athen
  en: Athens
Carthago:
  name: Carthāgō, Carthāginis f.; locative
  de: Karthago
  en: Carthage
Tiberis:
  name: Tiberis, Tiberis m.; pureIStem
  de: Tiber
Capitolium:
  name: Capitōlium, Capitōliī n.
  de: Kapitol
  en: Capitol
Appius:
  adj: Appius, Appia, Appium
  de: Appius, appisch
  en: Appius, Appian

# The towns of the road
Brundisium:
  name: Brundisium, Brundisiī n.; locative
  de: Brundisium (Brindisi)
Tarentum:
  name: Tarentum, Tarentī n.; locative
  de: Tarent
  en: Tarentum (Taranto)
Venusia:
  name: Venusia, Venusiae f.; locative
  de: Venusia (Venosa)
Aeclanum:
  name: Aeclānum, Aeclānī n.; locative
  de: Aeclanum
Beneventum:
  name: Beneventum, Beneventī n.; locative
  de: Benevent
  en: Beneventum (Benevento)
Caudium:
  name: Caudium, Caudiī n.; locative
  de: Caudium
Capua:
  name: Capua, Capuae f.; locative
  de: Capua
Sinuessa:
  name: Sinuessa, Sinuessae f.; locative
  de: Sinuessa
Minturnae:
  name: Minturnae, Minturnārum f.; locative
  de: Minturnae (Minturno)
Formiae:
  name: Formiae, Formiārum f.; locative
  de: Formiae (Formia)
Tarracina:
  name: Tarracīna, Tarracīnae f.; locative
  de: Tarracina (Terracina)
Aricia:
  name: Arīcia, Arīciae f.; locative
  de: Aricia (Ariccia)
Roma:
  name: Rōma, Rōmae f.; locative
  de: Rom
  en: Rome
