export const path = {
  streak_one: "Serie: {{count}} Tag",
  streak_other: "Serie: {{count}} Tage",
  bones_one: "{{count}} Knochen",
  bones_other: "{{count}} Knochen",
  rank: "Rang: {{rank}}",
  today: "Heute",
  dailyGoal: "Tagesziel",
  goalProgress: "{{todayXp}} / {{goalXp}} XP",
  chapterRange: "Kapitel {{first}}–{{last}}",
  sectionProgress: "{{masteredCount}} von {{chapterCount}} gemeistert",
  states: { locked: "gesperrt", open: "offen", mastered: "gemeistert" },
  mastery: "{{masteryPct}}\u00A0%",
  bossBattle: "Bosskampf",
  unwritten: "Noch nicht geschrieben",
  flash: "Blitz",
  backToCurrent: "Zurück zu deiner Station",
  notices: {
    needsMastery:
      "Kapitel {{chapterId}} öffnet sich, wenn du in Kapitel {{previousId}} mindestens {{masteryPct}}\u00A0% erreichst oder den kurzen Kapiteltest bestehst.",
    needsBoss:
      "Kapitel {{chapterId}} öffnet sich, wenn du den Boss von Kapitel {{previousId}} besiegst.",
    unwritten:
      "Kapitel {{chapterId}} ist noch nicht geschrieben. An diesem Stück Straße wird noch gebaut.",
  },
  arrival: {
    title: "Forum Rōmānum",
    remaining_one: "Alle Wege führen zum Goldenen Meilenstein. Noch ein Kapitel, dann bist du da.",
    remaining_other:
      "Alle Wege führen zum Goldenen Meilenstein. Noch {{count}} Kapitel, dann bist du da.",
    reached:
      "Du hast den Goldenen Meilenstein erreicht, den ganzen Weg von Brundisium. Caesar und Cicero warten auf dich.",
  },
};
