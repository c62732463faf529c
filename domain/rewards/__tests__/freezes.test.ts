import { mergeChanges } from "@/domain/progress";
import {
  buildLog,
  buildProgress,
  buildPurchase,
  parseTime,
} from "@/domain/progress/__tests__/builders";

import { createFreezePurchase, getFreezeAvailability, getRewards } from "..";

const now = parseTime("2027-03-02 20:00");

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
