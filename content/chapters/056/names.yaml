Perseus:
  name: Perseus, Perseī m.
  de: Perseus
Medusa:
  name: Medūsa, Medūsae f.
  de: Medusa
Polydectes:
  name: Polydectēs, Polydectae m.
  de: Polydektes (König der Insel Seriphos)
  en: Polydectes (king of the island of Seriphos)
