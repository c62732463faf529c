import type { SessionLog } from "@/domain/progress";
import {
  buildLog,
  buildProgress,
  buildPurchase,
  parseTime,
} from "@/domain/progress/__tests__/builders";

import { createSessionLog, getRewards } from "..";

/** A streak of 5 that ends on 2027-10-30, with 50 bones earned on each day. */
const fiveDays = [26, 27, 28, 29, 30].map((day) => buildLog(`2027-10-${day} 10:00`, { xp: 500 }));

function getStreak(localTime: string, logs: SessionLog[], purchaseTimes: string[] = []) {
  const progress = buildProgress({ logs, purchases: purchaseTimes.map(buildPurchase) });
  return getRewards(progress, parseTime(localTime)).streak;
}

describe("streak", () => {
  test("today never breaks it", () => {
    expect(getStreak("2027-10-31 23:59", fiveDays)).toMatchObject({
      streakDays: 5,
      isAtRisk: true,
    });
  });

  test("it is not at risk once today's goal is met", () => {
    expect(getStreak("2027-10-30 11:00", fiveDays)).toMatchObject({
      isGoalMetToday: true,
      isAtRisk: false,
    });
  });

  test("a skipped day without a freeze resets a streak of 5 to 0", () => {
    expect(getStreak("2027-11-01 00:00", fiveDays)).toMatchObject({
      streakDays: 0,
      longestStreakDays: 5,
    });
  });

  test("the 25-hour day in Berlin counts once and uses no freeze", () => {
    const logs = [...fiveDays];

    const streaks = ["2027-10-31 00:30", "2027-10-31 23:45", "2027-11-01 23:50"].map(
      (localTime) => {
        const result = { ...buildLog(localTime), usedHelp: false };
        const progress = buildProgress({
          settings: [{ key: "dailyGoalXp", value: 10, updatedAt: 1, writeId: "a" }],
        });
        logs.push(createSessionLog(progress, result, parseTime(localTime)));
        return getStreak(localTime, logs, ["2027-10-30 12:00"]);
      }
    );

    expect(streaks.map((streak) => streak.streakDays)).toEqual([6, 6, 7]);
    expect(streaks[2]).toMatchObject({ streakFreezes: 1, freezeDates: [] });
  });

  test("a day below the goal is a missed day", () => {
    const logs = [...fiveDays, buildLog("2027-10-31 10:00", { xp: 10, dailyGoalXp: 20 })];

    expect(getStreak("2027-11-01 10:00", logs).streakDays).toBe(0);
  });

  test.each([
    [20, 30],
    [30, 20],
  ] as const)("20 XP meet a day whose goal went from %i to %i", (firstGoalXp, secondGoalXp) => {
    const logs = [
      buildLog("2027-10-31 10:00", { dailyGoalXp: firstGoalXp }),
      buildLog("2027-10-31 11:00", { dailyGoalXp: secondGoalXp }),
    ];

    expect(getStreak("2027-10-31 12:00", logs).goalDates).toEqual(["2027-10-31"]);
  });

  test("a log synced late restores the streak and the freeze", () => {
    const logs = [buildLog("2027-11-01 10:00"), ...fiveDays, buildLog("2027-10-31 10:00")];

    expect(getStreak("2027-11-01 12:00", logs, ["2027-10-30 12:00"])).toMatchObject({
      streakDays: 7,
      streakFreezes: 1,
    });
  });

  test("a goal met in a time zone that is a day ahead still counts", () => {
    expect(getStreak("2027-10-29 22:00", fiveDays)).toMatchObject({
      streakDays: 5,
      streakExpiresAt: parseTime("2027-11-01 00:00"),
    });
  });

  test("a log dated far ahead neither extends nor breaks it", () => {
    expect(
      getStreak("2027-10-30 12:00", [...fiveDays, buildLog("2030-01-01 10:00")]).streakDays
    ).toBe(5);
  });
});

describe("freezes", () => {
  test("a missed day uses a freeze and does not raise the streak", () => {
    expect(getStreak("2027-11-01 10:00", fiveDays, ["2027-10-30 12:00"])).toMatchObject({
      streakDays: 5,
      streakFreezes: 0,
      freezeDates: ["2027-10-31"],
    });
  });

  test("a freeze bought on the missed day covers it", () => {
    expect(getStreak("2027-11-01 10:00", fiveDays, ["2027-10-31 23:50"]).streakDays).toBe(5);
  });

  test("a freeze bought after the missed day is kept while there is no streak", () => {
    expect(getStreak("2027-11-05 10:00", fiveDays, ["2027-11-01 00:10"])).toMatchObject({
      streakDays: 0,
      streakFreezes: 1,
    });
  });

  test("the third missed day resets the streak after two freezes", () => {
    expect(
      getStreak("2027-11-03 10:00", fiveDays, ["2027-10-29 12:00", "2027-10-30 12:00"])
    ).toMatchObject({
      streakDays: 0,
      freezeDates: ["2027-10-31", "2027-11-01"],
    });
  });

  test("a used freeze stays paid for and no longer counts against the cap", () => {
    const purchases = ["2027-10-29 12:00", "2027-10-30 12:00", "2027-11-01 09:00"].map(
      buildPurchase
    );

    const rewards = getRewards(
      buildProgress({ logs: fiveDays, purchases }),
      parseTime("2027-11-01 10:00")
    );

    expect(rewards).toMatchObject({ bones: 100, streak: { streakFreezes: 2 } });
  });
});

test.each([
  ["2027-10-30 13:00", [], "2027-11-01 00:00"],
  ["2027-10-31 13:00", [], "2027-11-01 00:00"],
  ["2027-10-30 13:00", ["2027-10-30 11:00", "2027-10-30 12:00"], "2027-11-03 00:00"],
  ["2027-11-02 13:00", ["2027-10-30 11:00", "2027-10-30 12:00"], "2027-11-03 00:00"],
])("at %s with purchases %j the streak expires at %s", (localTime, purchaseTimes, expected) => {
  expect(getStreak(localTime, fiveDays, purchaseTimes).streakExpiresAt).toBe(parseTime(expected));
});
