Croesus:
  name: Croesus, Croesī m.
  de: Krösus
  en: Croesus
Solon:
  name: Solōn, Solōnis m.
  de: Solon
Cyrus:
  name: Cȳrus, Cȳrī m.
  de: Kyros
  en: Cyrus
Tellus:
  name: Tellus, Tellī m.
  de: Tellos
  en: Tellus
Lydia:
  name: Lȳdia, Lȳdiae f.
  de: Lydien (Land in Kleinasien)
  en: Lydia (a country in Asia Minor)
Persae:
  name: Persae, Persārum m.
  de: Perser
  en: Persians
Atheniensis:
  adj: Athēniēnsis, Athēniēnse
  de: athenisch, Athener
  en: Athenian
