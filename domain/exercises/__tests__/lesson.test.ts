import { listTargetIds, mergeChanges } from "@/domain/progress";
import { course } from "@/services/course";

import { buildLessonSession, replaceListeningItems } from "..";
import {
  countSkills,
  createCard,
  createContext,
  createProgressAt,
  createRecentAnswers,
  SEEDS,
  setScores,
} from "./sessionHelpers";

const [firstSet, secondSet] = course.getChapter(2).sets;

function buildLesson(progress = createProgressAt(2), options = {}) {
  return buildLessonSession(createContext(progress, options), 2, "2.1");
}

function listWordIds({ items }) {
  return items.filter(({ skill }) => skill === "vocab").map(({ word }) => word.id);
}

test("mixes 4 vocabulary, 4 form and 2 sentence items", () => {
  expect(countSkills(buildLesson())).toEqual([4, 4, 2]);
});

test("mixes 3, 3 and 4 items in a syntax chapter", () => {
  const session = buildLessonSession(createContext(createProgressAt(19)), 19, "19.1");

  expect(countSkills(session)).toEqual([3, 3, 4]);
});

test("gives the weak skill 6 items", () => {
  const answers = [...createRecentAnswers("vocab", 10, 10), ...createRecentAnswers("form", 5, 10)];

  expect(countSkills(buildLesson(mergeChanges(createProgressAt(2), { answers })))).toEqual([
    2, 6, 2,
  ]);
});

test("asks new targets by recognition", () => {
  expect(buildLesson().items.filter((item) => "choices" in item)).toHaveLength(10);
});

test("asks targets with one point by production", () => {
  const progress = setScores(createProgressAt(2), 2, listTargetIds(firstSet), 1);

  expect(buildLesson(progress).items.filter((item) => "choices" in item)).toEqual([]);
});

test("asks the lowest score first, and introduces only that word", () => {
  const newWordId = firstSet.wordIds[4];
  const startedIds = listTargetIds(firstSet).filter((id) => id !== newWordId);
  const session = buildLesson(setScores(createProgressAt(2), 2, startedIds, 1));

  expect(session.items[0].target.id).toBe(newWordId);
  expect(session.introductions).toMatchObject([{ itemIndex: 0, word: { id: newWordId } }]);
});

test("a finished set passes its items to started sets, then to the weakest cards", () => {
  const [unfinishedId, ...finishedIds] = secondSet.wordIds;
  const cards = [
    ...["puella", "servus", "nauta"].map((id) => createCard(`word:${id}`, "vocab")),
    createCard("word:amicus", "vocab", { repetitions: 4, intervalDays: 38 }),
  ];
  const startedProgress = setScores(createProgressAt(2), 2, [unfinishedId], 1);
  const progress = setScores(startedProgress, 2, [...listTargetIds(firstSet), ...finishedIds], 2);

  expect(new Set(listWordIds(buildLesson(mergeChanges(progress, { cards }))))).toEqual(
    new Set([unfinishedId, "puella", "servus", "nauta"])
  );
});

test("the same seed gives the same lesson", () => {
  expect(buildLesson(undefined, { seed: 7 })).toEqual(buildLesson(undefined, { seed: 7 }));
});

test("a locked chapter has no lesson", () => {
  expect(() => buildLesson(createProgressAt(1))).toThrow(
    "Chapter 2 is locked: the highest open one is 1"
  );
});

describe("listening", () => {
  const listTypes = (options) =>
    SEEDS.flatMap((seed) =>
      buildLesson(undefined, { seed, ...options }).items.map(({ type }) => type)
    );

  test("occurs when the learner can listen and the clip exists", () => {
    expect(listTypes({})).toContain("listen");
  });

  test("does not occur when the learner cannot listen", () => {
    expect(listTypes({ canListen: false })).not.toContain("listen");
  });

  test("does not occur without a clip", () => {
    expect(listTypes({ hasClip: () => false })).not.toContain("listen");
  });

  test("is replaced from the given index, without adding a hint", () => {
    const item = { type: "listen", hint: null };

    expect(replaceListeningItems({ items: [item, item] }, 1).items).toEqual([
      { type: "listen", hint: null },
      { type: "chooseMeaning", hint: null },
    ]);
  });
});
