export const path = {
  streak_one: "Streak: {{count}} day",
  streak_other: "Streak: {{count}} days",
  bones_one: "{{count}} bone",
  bones_other: "{{count}} bones",
  rank: "Rank: {{rank}}",
  today: "Today",
  dailyGoal: "Daily goal",
  goalProgress: "{{todayXp}} / {{goalXp}} XP",
  chapterRange: "Chapters {{first}}–{{last}}",
  sectionProgress: "{{masteredCount}} of {{chapterCount}} mastered",
  states: { locked: "locked", open: "open", mastered: "mastered" },
  mastery: "{{masteryPct}}%",
  bossBattle: "Boss battle",
  unwritten: "Not written yet",
  flash: "Flash",
  backToCurrent: "Back to your station",
  notices: {
    needsMastery:
      "Chapter {{chapterId}} opens when you reach {{masteryPct}}% in chapter {{previousId}} or pass its short test.",
    needsBoss: "Chapter {{chapterId}} opens when you beat the boss of chapter {{previousId}}.",
    unwritten:
      "Chapter {{chapterId}} isn’t written yet. This stretch of road is still being built.",
  },
  arrival: {
    title: "Forum Rōmānum",
    remaining_one: "All roads lead to the Golden Milestone. One more chapter and you’re here.",
    remaining_other:
      "All roads lead to the Golden Milestone. {{count}} more chapters and you’re here.",
    reached:
      "You’ve reached the Golden Milestone, all the way from Brundisium. Caesar and Cicero are yours to read.",
  },
};
