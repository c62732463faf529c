Peleus:
  name: Pēleus, Pēleī m.
  de: Peleus
Thetis:
  name: Thetis, Thetidis f.
  de: Thetis
Discordia:
  name: Discordia, Discordiae f.
  de: Discordia (Göttin der Zwietracht)
  en: Discord (goddess of strife)
Paris:
  name: Paris, Paridis m.
  de: Paris
Ida:
  name: Īda, Īdae f.
  de: Ida (Gebirge bei Troja)
  en: Ida (mountain near Troy)
Helena:
  name: Helena, Helenae f.
  de: Helena
  en: Helen
