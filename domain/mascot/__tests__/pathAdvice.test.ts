import { selectPathAdvice } from "../pathAdvice";

const context = {
  kind: "path",
  chapterId: 6,
  chapterStatus: "regular",
  hour: 10,
  todayXp: 10,
  remainingXp: 10,
  streakDays: 0,
  wasFreezeUsedYesterday: false,
  daysSinceLastSession: 0,
  dueCount: 0,
  unreadTextChapterId: null,
};

test.each([
  [
    "streakAtRisk",
    { hour: 17, streakDays: 5, todayXp: 0, wasFreezeUsedYesterday: true, dueCount: 9 },
  ],
  [
    "freezeUsed",
    { hour: 16, streakDays: 5, todayXp: 0, wasFreezeUsedYesterday: true, daysSinceLastSession: 3 },
  ],
  ["welcomeBack", { daysSinceLastSession: 3, dueCount: 9 }],
  ["dayMissed", { daysSinceLastSession: 2, dueCount: 9 }],
  ["reviewsDue", { daysSinceLastSession: 1, dueCount: 9, chapterStatus: "boss" }],
  ["bossAhead", { chapterStatus: "boss", unreadTextChapterId: 15 }],
  ["courseComplete", { chapterStatus: "courseComplete", unreadTextChapterId: 103 }],
  ["textUnread", { unreadTextChapterId: 8, chapterStatus: "unwritten" }],
  ["chapterUnwritten", { chapterStatus: "unwritten" }],
  ["firstChapter", { chapterId: 1, daysSinceLastSession: null }],
  ["streakAtRisk", { streakDays: 5, todayXp: 0 }],
  ["goalRemaining", { streakDays: 5, wasFreezeUsedYesterday: true }],
  ["goalMet", { hour: 22, streakDays: 5, remainingXp: 0 }],
])("selects %s for %j", (situation, overrides) => {
  expect(selectPathAdvice({ ...context, ...overrides }).situation).toBe(situation);
});

test("names the missing XP and opens the current chapter", () => {
  expect(selectPathAdvice(context)).toEqual({
    situation: "goalRemaining",
    values: { xp: 10 },
    action: { type: "openChapter", chapterId: 6 },
  });
});

test("never sends the learner into an unwritten chapter", () => {
  const advice = selectPathAdvice({
    ...context,
    hour: 20,
    streakDays: 5,
    chapterStatus: "unwritten",
  });

  expect(advice.action).toEqual({ type: "startFlash" });
});
