Fabricius:
  name: Fabricius, Fabriciī m.
  de: Fabricius
