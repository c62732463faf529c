Solon:
  name: Solōn, Solōnis m.
  de: Solon (der Gesetzgeber Athens)
  en: Solon (the lawgiver of Athens)
