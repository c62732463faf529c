import { listTargetIds } from "@/domain/progress";
import { course } from "@/services/course";

import {
  buildBossSession,
  buildChapterTestSession,
  buildFlashSession,
  buildPracticeSession,
  buildReplaySession,
  extendFlashSession,
  getFlashRemainingMs,
} from "..";
import { countSkills, createContext, createProgressAt, SEEDS } from "./sessionHelpers";

function createContextAt(chapterId) {
  return createContext(createProgressAt(chapterId));
}

describe("boss", () => {
  const session = buildBossSession(createContextAt(16), 16);

  test("has 6 vocabulary, 6 form and 3 sentence items", () => {
    expect(countSkills(session)).toEqual([6, 6, 3]);
  });

  test("draws from its own section", () => {
    expect(session.items.filter(({ target }) => target.chapterId < 9)).toEqual([]);
  });

  test("gives no hint or gloss", () => {
    expect(session.allowsHelp).toBe(false);
    expect(
      session.items.filter((item) => item.hint || item.meaning || item.task?.nounMeaning)
    ).toEqual([]);
  });
});

describe("chapter test", () => {
  test("has only production items without hints", () => {
    const { items } = buildChapterTestSession(createContextAt(3), 3);

    expect(items.filter((item) => "choices" in item || item.hint)).toEqual([]);
  });

  test("cannot skip a boss", () => {
    expect(() => buildChapterTestSession(createContextAt(8), 8)).toThrow(
      "Boss chapter 8 has no chapter test"
    );
  });
});

describe("practice", () => {
  test("draws only from those of the given chapters that are reached", () => {
    const { items } = buildPracticeSession(createContextAt(5), [3, 6]);

    expect(items.map(({ card }) => card.chapterId)).toEqual(Array(10).fill(3));
  });

  test("is empty for a chapter without sets", () => {
    expect(buildPracticeSession(createContextAt(8), [8]).items).toEqual([]);
  });
});

describe("flash", () => {
  test("asks a new learner only the first set", () => {
    const { items } = buildFlashSession(createContextAt(1));

    expect(listTargetIds(course.getChapter(1).sets[0])).toEqual(
      expect.arrayContaining(items.map(({ target }) => target.id))
    );
  });

  test("extends its supply with choice items on new targets", () => {
    const context = createContextAt(3);
    const { items } = extendFlashSession(context, buildFlashSession(context));
    const choiceItems = items.filter((item) => "choices" in item);

    expect(new Set(choiceItems.map(({ target }) => target.id)).size).toBe(20);
  });

  test("has no listening items", () => {
    const items = SEEDS.flatMap(
      (seed) => buildFlashSession(createContext(createProgressAt(3), { seed })).items
    );

    expect(items.map(({ type }) => type)).not.toContain("listen");
  });

  test.each([
    [115_000, 45_000],
    [900_000, 0],
    [0, 60_000],
  ])("started at 100000 ms, at %i ms has %i ms left", (now, expected) => {
    expect(getFlashRemainingMs(100_000, now)).toBe(expected);
  });
});

test("a replay holds exactly the mistakes", () => {
  const context = createContextAt(3);
  const { items } = buildFlashSession(context);
  const answeredItems = items.map((item, index) => ({ item, isCorrect: index !== 4 }));

  expect(buildReplaySession(context, answeredItems).items).toMatchObject([
    { target: items[4].target },
  ]);
});
