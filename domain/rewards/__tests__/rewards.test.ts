import { buildLog, buildProgress, parseTime } from "@/domain/progress/__tests__/builders";

import { getRewards } from "..";

const now = parseTime("2027-03-02 20:00");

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
