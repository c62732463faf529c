Philemon:
  name: Philēmōn, Philēmonis m.
  de: Philemon
Baucis:
  name: Baucis, Baucidis f.
  de: Baucis
Phrygia:
  name: Phrygia, Phrygiae f.
  de: Phrygien (Land in Kleinasien)
  en: Phrygia (a country in Asia Minor)
Spartanus:
  name: Spartānus, Spartānī m.; hasPlural
  de: Spartaner
  en: Spartan
