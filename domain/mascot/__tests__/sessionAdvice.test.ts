import { selectAnswerAdvice, selectSummaryAdvice } from "../sessionAdvice";

const summary = {
  kind: "summary",
  sessionKind: "lesson",
  correctCount: 8,
  totalCount: 10,
  isPerfect: false,
};

test.each([
  ["correct", { result: "correct", runLength: 2 }],
  ["correctRun", { result: "correct", runLength: 3 }],
  ["correctWithHint", { result: "correctWithHint", runLength: 3 }],
  ["nearMiss", { result: "nearMiss", runLength: 0 }],
  ["bossHit", { result: "correct", runLength: 3, boss: { correctCount: 11, answeredCount: 14 } }],
  ["correct", { result: "correct", runLength: 1, boss: { correctCount: 12, answeredCount: 14 } }],
  ["bossMiss", { result: "incorrect", runLength: 0, boss: { correctCount: 2, answeredCount: 5 } }],
  ["incorrect", { result: "incorrect", runLength: 0, boss: { correctCount: 2, answeredCount: 6 } }],
])("selects %s for the answer %j", (situation, answer) => {
  expect(selectAnswerAdvice({ kind: "answer", ...answer }).situation).toBe(situation);
});

test.each([
  ["testFailed", { sessionKind: "chapterTest", correctCount: 7 }],
  ["courseComplete", { sessionKind: "boss", correctCount: 12, hasCompletedCourse: true }],
  ["newRank", { newRank: "tiro", hasMasteredChapter: true }],
  ["bossWon", { sessionKind: "boss", correctCount: 12, hasMasteredChapter: true }],
  ["chapterMastered", { hasMasteredChapter: true, newStreakDays: 4 }],
  ["flashRecord", { sessionKind: "flash", isFlashRecord: true }],
  ["streakExtended", { newStreakDays: 2, isPerfect: true }],
  ["goalReached", { newStreakDays: 1 }],
  ["flashFinished", { sessionKind: "flash", correctCount: 0, totalCount: 0 }],
  ["perfect", { isPerfect: true }],
  ["readingFinished", { sessionKind: "reading" }],
  ["sessionDifficult", { correctCount: 5 }],
  ["sessionFinished", { correctCount: 6 }],
])("selects %s for the summary %j", (situation, overrides) => {
  expect(selectSummaryAdvice({ ...summary, ...overrides }).situation).toBe(situation);
});

test("names what to practise after a lost boss, even if the streak grew", () => {
  const advice = selectSummaryAdvice({
    ...summary,
    sessionKind: "boss",
    correctCount: 11,
    weakestSkill: "form",
    newStreakDays: 4,
  });

  expect(advice).toEqual({ situation: "bossLost", values: { skill: "form" } });
});
