Cincinnatus:
  name: Cincinnātus, Cincinnātī m.
  de: Cincinnatus
Aequi:
  name: Aequī, Aequōrum m.
  de: die Äquer (ein Nachbarvolk Roms)
  en: the Aequi (neighbours of Rome)
