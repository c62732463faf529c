import {
  buildCard,
  buildCards,
  buildLog,
  buildProgress,
  parseTime,
} from "@/domain/progress/__tests__/builders";

import { countDueCards, getDueForecast, getNextDueAt, getReviewTarget, listDueCards } from "..";

const now = parseTime("2027-10-29 15:00");
const progress = buildProgress({
  cards: [
    buildCard({ id: "today", dueAt: parseTime("2027-10-29 00:00") }),
    buildCard({ id: "recovered", dueAt: parseTime("2027-10-25 00:00"), lapses: 3, repetitions: 2 }),
    buildCard({ id: "overdue", dueAt: parseTime("2027-10-01 00:00"), chapterId: 2 }),
    buildCard({ id: "lapsed", dueAt: parseTime("2027-10-29 00:00"), lapses: 1, chapterId: 3 }),
    buildCard({ id: "inSevenDays", dueAt: parseTime("2027-11-05 00:00") }),
    buildCard({ id: "inSixDays", dueAt: parseTime("2027-11-04 00:00") }),
    buildCard({ id: "inThreeDays", dueAt: parseTime("2027-11-01 00:00") }),
  ],
});

test("lists lapsed cards first, then the most overdue", () => {
  expect(listDueCards(progress, now).map((card) => card.id)).toEqual([
    "lapsed",
    "overdue",
    "recovered",
    "today",
  ]);
});

test("counts a card from the start of its due day", () => {
  expect(countDueCards(progress, parseTime("2027-10-31 23:59"))).toBe(4);
  expect(countDueCards(progress, parseTime("2027-11-01 00:00"))).toBe(5);
});

test("finds the next due time", () => {
  expect(getNextDueAt(progress, now)).toBe(parseTime("2027-11-01 00:00"));
});

test("has no next due time without cards", () => {
  expect(getNextDueAt(buildProgress(), now)).toBeNull();
});

test("forecasts seven local days across a daylight saving change", () => {
  expect(getDueForecast(progress, now)).toEqual([
    { date: "2027-10-29", dueCount: 4 },
    { date: "2027-10-30", dueCount: 0 },
    { date: "2027-10-31", dueCount: 0 },
    { date: "2027-11-01", dueCount: 1 },
    { date: "2027-11-02", dueCount: 0 },
    { date: "2027-11-03", dueCount: 0 },
    { date: "2027-11-04", dueCount: 1 },
  ]);
});

describe("getReviewTarget", () => {
  test.each([
    [50, null],
    [51, { targetCount: 50, reviewedCount: 0 }],
    [170, { targetCount: 90, reviewedCount: 0 }],
    [2_000, { targetCount: 150, reviewedCount: 0 }],
  ])("for %i due cards is %j", (dueCount, expected) => {
    expect(getReviewTarget(buildProgress({ cards: buildCards(dueCount) }), now)).toEqual(expected);
  });

  test("holds while today's reviews reduce the backlog", () => {
    const logs = [
      buildLog("2027-10-28 10:00", { kind: "review" }),
      buildLog("2027-10-29 10:00", { kind: "review" }),
      buildLog("2027-10-29 11:00", { kind: "lesson" }),
    ];

    expect(getReviewTarget(buildProgress({ cards: buildCards(45), logs }), now)).toEqual({
      targetCount: 50,
      reviewedCount: 10,
    });
  });

  test("is null once the backlog is cleared", () => {
    const logs = [buildLog("2027-10-29 10:00", { kind: "review", total: 60 })];

    expect(getReviewTarget(buildProgress({ logs }), now)).toBeNull();
  });
});
