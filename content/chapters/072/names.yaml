Iason:
  name: Iāsōn, Iāsonis m.
  de: Jason
Pelias:
  name: Peliās, Peliae m.
  de: Pelias (Jasons Onkel)
  en: Pelias (Jason's uncle)
Medea:
  name: Mēdēa, Mēdēae f.
  de: Medea
Colchi:
  name: Colchī, Colchōrum m.
  de: Kolcher (Volk am Schwarzen Meer)
  en: Colchians (a people on the Black Sea)
