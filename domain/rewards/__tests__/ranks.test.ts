import { getRank, getRankProgress } from "..";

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
