Polyphemus:
  name: Polyphēmus, Polyphēmī m.
  de: Polyphem
  en: Polyphemus
Cyclops:
  name: Cyclōps, Cyclōpis m.; hasPlural
  de: Zyklop
  en: Cyclops
