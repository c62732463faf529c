Dido:
  name: Dīdō, Dīdōnis f.
  de: Dido
Cupido:
  name: Cupīdō, Cupīdinis m.
  de: Cupido (der Liebesgott)
  en: Cupid
Polyphemus:
  name: Polyphēmus, Polyphēmī m.
  de: Polyphem
  en: Polyphemus
