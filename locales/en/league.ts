export const league = {
  title: "{{name}} league",
  promotionRule_one: "First place moves up",
  promotionRule_other: "Top {{count}} move up",
  timeLeft: "{{duration}} left",
  days_one: "{{count}} day",
  days_other: "{{count}} days",
  hours_one: "{{count}} hour",
  hours_other: "{{count}} hours",
  minutes_one: "{{count}} minute",
  minutes_other: "{{count}} minutes",
  weekOver: "This week is over",
  you: "You",
  memberLabel: "Place {{position}}, {{name}}, {{xp, number}} XP",
  zones: { promotion: "Promotion zone", relegation: "Relegation zone" },
  lastWeek: {
    promotion: "You moved up to {{name}}!",
    retention: "You stayed in {{name}}",
    relegation: "A fresh start in {{name}}",
    score: "Last week: place {{position}}, {{xp, number}} XP",
  },
  guest: {
    title: "March with the legions",
    message:
      "Save your progress to compete with up to 29 others each week and rise through five leagues.",
  },
  notJoined: {
    title: "A new week has begun",
    message: "Earn your first XP this week and I’ll find you a group.",
    action: "Start learning",
  },
  alone: {
    title: "You’re the first one here",
    message: "Others join your group as they earn their first XP this week.",
  },
};
