sections:
  - town: Brundisium
    subtitle: Erste Sätze | First sentences
    boss: Der Wolf | The Wolf
  - town: Tarentum
    subtitle: Markt und Schule | Market and school
    boss: Die gierigen Seeleute | The Greedy Sailors
  - town: Venusia
    subtitle: Fabeln und Roms Anfänge | Fables and early Rome
    boss: Der Nemeische Löwe | The Nemean Lion
  - town: Aeclānum
    subtitle: Geschichten von Troja | Tales of Troy
    boss: Der Zyklop | The Cyclops
  - town: Beneventum
    subtitle: Helden und Orakel | Heroes and oracles
    boss: Der Minotaurus | The Minotaur
  - town: Caudium
    subtitle: Rom in Gefahr | Rome in danger
    boss: Hannibal | Hannibal
  - town: Capua
    subtitle: Arena und Partizipien | Arena and participles
    boss: Medusa | Medusa
  - town: Sinuessa
    subtitle: Schneller, höher, stärker | Faster, higher, stronger
    boss: Die Hydra | The Hydra
  - town: Minturnae
    subtitle: Wünsche und Folgen | Wishes and consequences
    boss: Der Drache | The Dragon
  - town: Formiae
    subtitle: Verwandlungen | Transformations
    boss: Die Piraten | The Pirates
  - town: Tarracīna
    subtitle: Pflicht und Ehre | Duty and honour
    boss: Skylla | Scylla
  - town: Arīcia
    subtitle: Vor den Toren | At the gates
    boss: Cerberus | Cerberus
  - town: Rōma
    subtitle: Die großen Autoren | The great authors
    boss: Catilina | Catiline
