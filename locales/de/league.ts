export const league = {
  title: "Liga {{name}}",
  promotionRule_one: "Der erste Platz steigt auf",
  promotionRule_other: "Top {{count}} steigen auf",
  timeLeft: "Noch {{duration}}",
  days_one: "{{count}} Tag",
  days_other: "{{count}} Tage",
  hours_one: "{{count}} Stunde",
  hours_other: "{{count}} Stunden",
  minutes_one: "{{count}} Minute",
  minutes_other: "{{count}} Minuten",
  weekOver: "Diese Woche ist vorbei",
  you: "Du",
  memberLabel: "Platz {{position}}, {{name}}, {{xp, number}} XP",
  zones: { promotion: "Aufstiegszone", relegation: "Abstiegszone" },
  lastWeek: {
    promotion: "Aufstieg in die Liga {{name}}!",
    retention: "Liga {{name}} gehalten",
    relegation: "Neuer Anlauf in der Liga {{name}}",
    score: "Letzte Woche: Platz {{position}}, {{xp, number}} XP",
  },
  guest: {
    title: "Marschiere mit den Legionen",
    message:
      "Sichere deinen Fortschritt, miss dich jede Woche mit bis zu 29 anderen und steig durch fünf Ligen auf.",
  },
  notJoined: {
    title: "Eine neue Woche beginnt",
    message: "Hol dir die ersten XP dieser Woche, dann suche ich dir eine Gruppe.",
    action: "Jetzt lernen",
  },
  alone: {
    title: "Du bist zuerst da",
    message: "Andere kommen in deine Gruppe, sobald sie diese Woche ihre ersten XP sammeln.",
  },
};
