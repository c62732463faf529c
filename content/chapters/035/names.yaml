Horatius:
  name: Horātius, Horātiī m.; hasPlural
  de: Horatius, (Plural) Horatier
  en: Horatius, (plural) Horatii
Curiatius:
  name: Cūriātius, Cūriātiī m.; hasPlural
  de: Curiatius, (Plural) Curiatier
  en: Curiatius, (plural) Curiatii
Albanus:
  name: Albānus, Albānī m.; hasPlural
  de: Albaner (Einwohner von Alba Longa)
  en: Alban (inhabitant of Alba Longa)
Polyphemus:
  name: Polyphēmus, Polyphēmī m.
  de: Polyphem
  en: Polyphemus
