import { listCards, mergeChanges } from "@/domain/progress";
import { buildCard, buildProgress, parseTime } from "@/domain/progress/__tests__/builders";

import { getGrade, getStrengthLevel, gradeCard, scheduleReview } from "..";

const monday = parseTime("2027-03-01 15:00");
const tuesday = parseTime("2027-03-02 08:00");
const target = { id: "amare", targetId: "amare", skill: "vocab", chapterId: 1 } as const;
const context = { now: monday, writeId: "b" };

test.each([
  [true, false, 5],
  [true, true, 3],
  [false, false, 1],
  [false, true, 1],
])("isCorrect %s with usedHint %s is grade %i", (isCorrect, usedHint, expected) => {
  expect(getGrade({ isCorrect, usedHint })).toBe(expected);
});

describe("scheduleReview", () => {
  test("moves interval 6 at easiness 2.5 to 15, due in 15 days", () => {
    const card = buildCard({ intervalDays: 6, easiness: 2.5, repetitions: 2 });

    expect(scheduleReview(card, 5, monday)).toMatchObject({
      intervalDays: 15,
      repetitions: 3,
      dueAt: parseTime("2027-03-16 00:00"),
    });
  });

  test.each([
    [0, 0, 1],
    [1, 1, 6],
    [3, 15, 38],
    [6, 238, 365],
  ])("after %i repetitions moves interval %i to %i", (repetitions, intervalDays, expected) => {
    expect(scheduleReview(buildCard({ repetitions, intervalDays }), 5, monday).intervalDays).toBe(
      expected
    );
  });

  test("computes the interval before easiness changes", () => {
    const card = buildCard({ intervalDays: 100, easiness: 2.5, repetitions: 4 });

    expect(scheduleReview(card, 3, monday)).toMatchObject({ intervalDays: 250, easiness: 2.36 });
  });

  test.each([
    [2, 5, 2.1],
    [2.5, 5, 2.5],
    [2.5, 1, 1.96],
    [1.5, 1, 1.3],
  ] as const)("moves easiness %d by grade %i to %d", (easiness, grade, expected) => {
    expect(scheduleReview(buildCard({ easiness }), grade, monday).easiness).toBe(expected);
  });

  test("resets on a wrong answer, also on a day the card advanced", () => {
    const advanced = scheduleReview(buildCard({ intervalDays: 6, repetitions: 2 }), 5, monday);

    expect(scheduleReview(advanced, 1, monday)).toMatchObject({
      repetitions: 0,
      intervalDays: 1,
      lapses: 1,
      dueAt: parseTime("2027-03-02 00:00"),
    });
  });

  test("advances a lapsed card on the next day, not on the same day", () => {
    const lapsed = scheduleReview(buildCard(), 1, monday);

    expect(scheduleReview(lapsed, 5, monday).repetitions).toBe(0);
    expect(scheduleReview(lapsed, 5, tuesday).repetitions).toBe(1);
  });

  test.each([
    ["2027-10-31 00:30", "2027-10-31T23:00:00.000Z"],
    ["2027-03-27 23:30", "2027-03-27T23:00:00.000Z"],
    ["2027-03-28 00:30", "2027-03-28T22:00:00.000Z"],
  ])("around a daylight saving change, an answer at %s is due at %s", (localTime, expected) => {
    const { dueAt } = scheduleReview(buildCard(), 5, parseTime(localTime));

    expect(new Date(dueAt).toISOString()).toBe(expected);
  });
});

describe("gradeCard", () => {
  const undueCard = buildCard({
    repetitions: 2,
    intervalDays: 6,
    dueAt: parseTime("2027-03-04 00:00"),
  });

  test("a new word answered correctly four times on Monday is due on Tuesday", () => {
    let progress = buildProgress();
    for (const writeId of ["a", "b", "c", "d"]) {
      progress = mergeChanges(
        progress,
        gradeCard(progress, { target, grade: 5, sessionKind: "lesson" }, { now: monday, writeId })
      );
    }

    expect(listCards(progress)).toMatchObject([
      { dueAt: parseTime("2027-03-02 00:00"), writeId: "a" },
    ]);
  });

  describe.each(["flash", "practice"] as const)("in a %s session", (sessionKind) => {
    test("a card that is not due does not advance", () => {
      const progress = buildProgress({ cards: [undueCard] });

      expect(gradeCard(progress, { target, grade: 5, sessionKind }, context).cards).toEqual([]);
    });

    test("a due card advances", () => {
      const progress = buildProgress({
        cards: [{ ...undueCard, dueAt: parseTime("2027-03-01 00:00") }],
      });

      expect(gradeCard(progress, { target, grade: 5, sessionKind }, context).cards).toMatchObject([
        { intervalDays: 15 },
      ]);
    });

    test("a wrong answer resets a card that is not due", () => {
      const progress = buildProgress({ cards: [undueCard] });

      expect(gradeCard(progress, { target, grade: 1, sessionKind }, context).cards).toMatchObject([
        { repetitions: 0 },
      ]);
    });
  });

  test("a lesson advances a card that is not due", () => {
    const progress = buildProgress({ cards: [undueCard] });

    expect(
      gradeCard(progress, { target, grade: 5, sessionKind: "lesson" }, context).cards
    ).toMatchObject([{ intervalDays: 15 }]);
  });

  test("a class card keeps the missed word until it advances", () => {
    const answer = { target, sessionKind: "review", wordId: "rex" } as const;

    const lapse = gradeCard(buildProgress(), { ...answer, grade: 1 }, context);
    const advance = gradeCard(
      buildProgress(lapse),
      { ...answer, grade: 5 },
      { now: tuesday, writeId: "c" }
    );

    expect([lapse.cards[0].missedWordId, advance.cards[0].missedWordId]).toEqual(["rex", null]);
  });

  test("stamps the card after a version from a faster clock", () => {
    const progress = buildProgress({ cards: [buildCard({ updatedAt: tuesday })] });

    const { cards } = gradeCard(progress, { target, grade: 1, sessionKind: "review" }, context);

    expect(cards[0].updatedAt).toBe(tuesday + 1);
  });
});

describe("getStrengthLevel", () => {
  test("is 0 without a card", () => {
    expect(getStrengthLevel(undefined)).toBe(0);
  });

  test.each([
    [0, 1, 0],
    [1, 1, 1],
    [2, 6, 2],
    [3, 15, 3],
    [4, 38, 4],
    [5, 95, 5],
  ])("with %i repetitions and interval %i is %i", (repetitions, intervalDays, expected) => {
    expect(getStrengthLevel(buildCard({ repetitions, intervalDays }))).toBe(expected);
  });
});
