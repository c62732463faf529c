Pyrrhus:
  name: Pyrrhus, Pyrrhī m.
  de: Pyrrhus (König von Epirus)
  en: Pyrrhus (king of Epirus)
Fabricius:
  name: Fabricius, Fabriciī m.
  de: Fabricius
