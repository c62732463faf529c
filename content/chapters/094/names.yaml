Ariovistus:
  name: Ariovistus, Ariovistī m.
  de: Ariovist
  en: Ariovistus
Haedui:
  name: Haeduī, Haeduōrum m.
  de: Häduer (ein gallischer Stamm)
  en: Aedui (a Gallic tribe)
Rhenus:
  name: Rhēnus, Rhēnī m.
  de: Rhein
  en: Rhine
Scipio:
  name: Scīpiō, Scīpiōnis m.
  de: Scipio
Scythae:
  name: Scythae, Scythārum m.
  de: Skythen (ein Reitervolk)
  en: Scythians (a people of the steppes)
Saguntum:
  name: Saguntum, Saguntī n.; locative
  de: Sagunt (eine Stadt in Spanien)
  en: Saguntum (a town in Spain)
Cassandra:
  name: Cassandra, Cassandrae f.
  de: Kassandra (eine trojanische Seherin)
  en: Cassandra (a Trojan prophetess)
Pompeius:
  name: Pompēius, Pompēiī m.
  de: Pompeius
  en: Pompey
