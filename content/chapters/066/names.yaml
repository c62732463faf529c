Phaethon:
  name: Phaethōn, Phaethontis m.
  de: Phaethon
Icarus:
  name: Īcarus, Īcarī m.
  de: Ikarus
  en: Icarus
Sol:
  name: Sōl, Sōlis m.
  de: Sol (der Sonnengott)
  en: Sol (the sun god)
Styx:
  name: Styx, Stygis f.
  de: Styx (Fluss der Unterwelt)
  en: Styx (a river of the underworld)
Eridanus:
  name: Ēridanus, Ēridanī m.
  de: Eridanus (sagenhafter Fluss)
  en: Eridanus (a legendary river)
Orpheus:
  name: Orpheus, Orpheī m.
  de: Orpheus
