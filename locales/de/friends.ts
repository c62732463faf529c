export const friends = {
  title: "Freunde",
  search: "Spitznamen suchen",
  ownName: "Freunde finden dich als „{{name}}“.",
  hidden: "Du bist verborgen, andere finden dich nicht.",
  results: "Gefunden",
  thisWeek: "Diese Woche",
  statsLabel_one: "{{rank}}, {{xp, number}} XP diese Woche, Serie von {{count}} Tag",
  statsLabel_other: "{{rank}}, {{xp, number}} XP diese Woche, Serie von {{count}} Tagen",
  followLabel: "{{name}} folgen",
  unfollowLabel: "{{name}} nicht mehr folgen",
  unfollow: {
    title: "{{name}} nicht mehr folgen?",
    message: "Du siehst XP und Serie dieser Person dann nicht mehr hier.",
    confirm: "Nicht mehr folgen",
  },
  guest: {
    title: "Gemeinsam geht es leichter",
    message:
      "Sichere deinen Fortschritt, um Freunden zu folgen und ihre Wochen-XP und Serien zu sehen.",
  },
  empty: {
    title: "Wer geht mit dir?",
    message:
      "Such nach den Spitznamen deiner Freunde und folge ihnen. Dann siehst du ihre Wochen-XP und Serien.",
    action: "Freunde finden",
  },
  noMatch: {
    title: "Ich finde keine Spur",
    message: "Kein Spitzname enthält „{{name}}“. Frag am besten nach der genauen Schreibweise.",
  },
};
