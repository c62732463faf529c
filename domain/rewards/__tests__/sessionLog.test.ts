import { buildProgress, parseTime } from "@/domain/progress/__tests__/builders";

import { createSessionLog, getSessionXp } from "..";

const now = parseTime("2027-03-02 20:00");

test.each([
  ["lesson", 10],
  ["review", 10],
  ["practice", 10],
  ["chapterTest", 10],
  ["boss", 20],
  ["reading", 5],
  ["flash", 7],
] as const)("a %s session with 7 correct answers gives %i XP", (kind, expected) => {
  expect(getSessionXp(kind, 7)).toBe(expected);
});

describe("createSessionLog", () => {
  const result = {
    id: "a",
    kind: "lesson",
    chapterId: 3,
    correct: 10,
    total: 10,
    usedHelp: false,
    startedAt: parseTime("2027-03-01 23:58"),
  } as const;

  test("stores the local date and the goal at completion", () => {
    const progress = buildProgress({
      settings: [{ key: "dailyGoalXp", value: 30, updatedAt: 1, writeId: "a" }],
    });

    expect(createSessionLog(progress, result, parseTime("2027-03-02 00:03"))).toEqual({
      id: "a",
      kind: "lesson",
      chapterId: 3,
      correct: 10,
      total: 10,
      xp: 10,
      startedAt: parseTime("2027-03-01 23:58"),
      completedAt: parseTime("2027-03-02 00:03"),
      localDate: "2027-03-02",
      dailyGoalXp: 30,
      isPerfect: true,
    });
  });

  test.each([{ correct: 9 }, { usedHelp: true }, { correct: 0, total: 0 }])(
    "is not perfect with %j",
    (overrides) => {
      expect(createSessionLog(buildProgress(), { ...result, ...overrides }, now).isPerfect).toBe(
        false
      );
    }
  );
});
