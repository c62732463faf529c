Laocoon:
  name: Lāocoōn, Lāocoontis m.
  de: Laokoon
  en: Laocoon
Paris:
  name: Paris, Paridis m.
  de: Paris
