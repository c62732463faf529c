Midas:
  name: Midās, Midae m.
  de: Midas
Phrygia:
  name: Phrygia, Phrygiae f.
  de: Phrygien (Land in Kleinasien)
  en: Phrygia (a land in Asia Minor)
Silenus:
  name: Sīlēnus, Sīlēnī m.
  de: Silen (alter Begleiter des Bacchus)
  en: Silenus (an old companion of Bacchus)
Pactolus:
  name: Pactōlus, Pactōlī m.
  de: Paktolos (Fluss in Kleinasien)
  en: Pactolus (a river in Asia Minor)
