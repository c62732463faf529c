export const friends = {
  title: "Friends",
  search: "Search by nickname",
  ownName: "Friends find you as “{{name}}”.",
  hidden: "You are hidden, so others can’t find you.",
  results: "Learners found",
  thisWeek: "This week",
  statsLabel_one: "{{rank}}, {{xp, number}} XP this week, streak of {{count}} day",
  statsLabel_other: "{{rank}}, {{xp, number}} XP this week, streak of {{count}} days",
  followLabel: "Follow {{name}}",
  unfollowLabel: "Unfollow {{name}}",
  unfollow: {
    title: "Unfollow {{name}}?",
    message: "You will no longer see their XP and streak here.",
    confirm: "Unfollow",
  },
  guest: {
    title: "Better in good company",
    message: "Save your progress to follow friends and see their weekly XP and streaks.",
  },
  empty: {
    title: "Who walks with you?",
    message: "Search for a friend’s nickname and follow them to see their weekly XP and streak.",
    action: "Find a friend",
  },
  noMatch: {
    title: "I found no trail",
    message: "No nickname contains “{{name}}”. Check the spelling with your friend.",
  },
};
