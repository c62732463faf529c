Antiochus:
  name: Antiochus, Antiochī m.
  de: Antiochus (König von Syrien)
  en: Antiochus (king of Syria)
Hamilcar:
  name: Hamilcar, Hamilcaris m.
  de: Hamilkar (Hannibals Vater)
  en: Hamilcar (Hannibal’s father)
Helena:
  name: Helena, Helenae f.
  de: Helena
  en: Helen
Fabricius:
  name: Fabricius, Fabriciī m.
  de: Fabricius
