import { mergeChanges } from "@/domain/progress";
import {
  buildLog,
  buildProgress,
  buildPurchase,
  parseTime,
} from "@/domain/progress/__tests__/builders";

import {
  createFreezePurchase,
  createSessionLog,
  getFreezeAvailability,
  getRank,
  getRankProgress,
  getRewards,
  getSessionXp,
} from "..";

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

describe("getRewards", () => {
  test("starts at zero", () => {
    expect(getRewards(buildProgress(), now)).toMatchObject({
      totalXp: 0,
      todayXp: 0,
      bones: 0,
      rank: "discipulus",
      streak: { streakDays: 0, isAtRisk: false, streakExpiresAt: null },
    });
  });

  test("sums XP in total and for today", () => {
    const logs = [
      buildLog("2027-02-28 10:00"),
      buildLog("2027-03-02 00:10"),
      buildLog("2027-03-02 19:00", { xp: 5 }),
    ];

    expect(getRewards(buildProgress({ logs }), now)).toMatchObject({
      totalXp: 25,
      todayXp: 15,
      sessionCount: 3,
    });
  });

  test("gives one bone for two readings", () => {
    const logs = [buildLog("2027-03-01 10:00", { xp: 5 }), buildLog("2027-03-02 10:00", { xp: 5 })];

    expect(getRewards(buildProgress({ logs }), now).bones).toBe(1);
  });

  test("gives five more bones for a perfect session", () => {
    const logs = [buildLog("2027-03-01 10:00", { isPerfect: true })];

    expect(getRewards(buildProgress({ logs }), now).bones).toBe(6);
  });

  test("takes the flash best from flash sessions only", () => {
    const logs = [
      buildLog("2027-03-01 10:00", { kind: "flash", correct: 12 }),
      buildLog("2027-03-01 11:00", { kind: "flash", correct: 9 }),
      buildLog("2027-03-01 12:00", { kind: "boss", correct: 15 }),
    ];

    expect(getRewards(buildProgress({ logs }), now).flashBest).toBe(12);
  });
});

describe("ranks", () => {
  test.each([
    [499, "discipulus"],
    [500, "tiro"],
    [1_999, "tiro"],
    [2_000, "miles"],
    [6_000, "centurio"],
    [14_999, "centurio"],
    [15_000, "magister"],
  ])("%i XP is %s", (totalXp, expected) => {
    expect(getRank(totalXp)).toBe(expected);
  });

  test("progress runs between two thresholds", () => {
    expect(getRankProgress(3_000)).toEqual({
      rank: "miles",
      nextRank: "centurio",
      remainingXp: 3_000,
      fraction: 0.25,
    });
  });

  test("the highest rank has no next rank", () => {
    expect(getRankProgress(20_000)).toEqual({
      rank: "magister",
      nextRank: null,
      remainingXp: 0,
      fraction: 1,
    });
  });
});

describe("freeze purchases", () => {
  test.each([
    [49, 0, "insufficientBones"],
    [50, 1, "available"],
    [500, 2, "limitReached"],
  ])("with %i bones and %i freezes the availability is %s", (bones, streakFreezes, expected) => {
    expect(getFreezeAvailability({ bones, streak: { streakFreezes } })).toBe(expected);
  });

  test("a purchase over the cap is void and costs nothing", () => {
    const progress = buildProgress({
      logs: [buildLog("2027-03-02 09:00", { xp: 2_000 })],
      purchases: ["2027-03-02 10:00", "2027-03-02 11:00", "2027-03-02 12:00"].map(buildPurchase),
    });

    expect(getRewards(progress, now)).toMatchObject({ bones: 100, streak: { streakFreezes: 2 } });
  });

  test("a second device's purchase with the same bones stays void after more are earned", () => {
    const progress = buildProgress({
      logs: [buildLog("2027-03-02 15:00", { xp: 600 }), buildLog("2027-03-02 09:00", { xp: 500 })],
      purchases: ["2027-03-02 11:00", "2027-03-02 10:00"].map(buildPurchase),
    });

    expect(getRewards(progress, now)).toMatchObject({ bones: 60, streak: { streakFreezes: 1 } });
  });

  test("a purchase is valid when the clock is behind the log that earned the bones", () => {
    const before = buildProgress({
      logs: [buildLog("2027-03-02 20:30", { xp: 450, isPerfect: true })],
    });

    const after = mergeChanges(before, { purchases: [createFreezePurchase(before, "a", now)] });

    expect(getRewards(after, now)).toMatchObject({ bones: 0, streak: { streakFreezes: 1 } });
  });

  test("a purchase is stamped after an earlier one from a faster clock", () => {
    const progress = buildProgress({ purchases: [buildPurchase("2027-03-02 20:30")] });

    expect(createFreezePurchase(progress, "a", now).purchasedAt).toBe(
      parseTime("2027-03-02 20:30") + 1
    );
  });
});
