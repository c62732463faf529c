import {
  listTargetIds,
  createChanges,
  getHighestOpenChapterId,
  getTargetScore,
  listCards,
  mergeChanges,
  toLocalDate,
} from "@/domain/progress";
import { course } from "@/services/course";

import { applyAnswer, evaluateAnswer, finishSession } from "..";
import { listChapterCardTargets } from "../chapterCards";
import { createFormItem } from "../items/formItems";
import { createItemContext } from "../items/itemContext";
import { createWordTextItem } from "../items/wordItems";
import { createContext, createProgressAt, NOW, setScores } from "./sessionHelpers";

const writeContext = { now: NOW, writeId: "write-1" };
const itemContext = createItemContext(createContext(createProgressAt(1)));
const wordItem = createWordTextItem(itemContext, course.getWord("puella"), "typeLatin");
const formItem = createFormItem(
  itemContext,
  { chapterId: 1, wordId: "amicus", tags: ["nominative", "plural"] },
  "production"
);

function applyText(progress, item, text, { kind = "lesson", usedHint = false } = {}) {
  const answeredItem = evaluateAnswer(course, item, { type: "text", text }, usedHint);
  return mergeChanges(
    progress,
    applyAnswer(course, progress, { kind }, answeredItem, writeContext)
  );
}

function finishWith({ kind, chapterId, correctCount, itemCount, usedHint = false }) {
  const progress = createProgressAt(chapterId);
  const answeredItems = Array.from({ length: itemCount }, (_, index) => ({
    isCorrect: index < correctCount,
    usedHint,
  }));
  const outcome = finishSession(
    course,
    progress,
    { kind, chapterId, startedAt: NOW },
    answeredItems,
    writeContext
  );
  const openChapterId = getHighestOpenChapterId(
    mergeChanges(progress, outcome.changes),
    course.chapters
  );
  return { ...outcome, openChapterId };
}

describe("applyAnswer", () => {
  test("a correct answer scores its target", () => {
    expect(getTargetScore(applyText(createProgressAt(1), wordItem, "puella"), 1, "puella")).toBe(1);
  });

  test("an answer with a hint is graded 3 and scores nothing", () => {
    const progress = applyText(createProgressAt(1), wordItem, "puella", { usedHint: true });

    expect(getTargetScore(progress, 1, "puella")).toBe(0);
    expect(listCards(progress)).toMatchObject([{ repetitions: 1, easiness: 2.36 }]);
  });

  test("a revealed answer lapses the card", () => {
    const answeredItem = evaluateAnswer(course, wordItem, { type: "revealed" }, false);

    expect(
      applyAnswer(course, createProgressAt(1), { kind: "lesson" }, answeredItem, writeContext)
    ).toMatchObject({
      cards: [{ id: "word:puella", lapses: 1 }],
      answers: [{ skill: "vocab", correct: false }],
    });
  });

  test("a new word right four times on Monday is due on Tuesday", () => {
    let progress = createProgressAt(1);
    for (let count = 0; count < 4; count += 1) {
      progress = applyText(progress, wordItem, "puella");
    }

    expect(toLocalDate(listCards(progress)[0].dueAt)).toBe("2027-01-05");
  });

  test("grades the card that was asked, but counts the error where the diagnosis puts it", () => {
    const progress = applyText(createProgressAt(1), formItem, "servi");

    expect(listCards(progress)).toMatchObject([
      { id: "form:noun-2-us:nominative-plural", lapses: 1, missedWordId: "amicus" },
    ]);
    expect(progress.recentAnswers).toEqual([{ skill: "vocab", correct: false }]);
  });

  test("the answer that masters a chapter generates cards for the targets never asked", () => {
    const otherIds = course
      .getChapter(1)
      .sets.flatMap(listTargetIds)
      .filter((id) => id !== "puella");
    const progressAt79Pct = setScores(createProgressAt(1), 1, otherIds.slice(0, 35), 2);
    const progress = applyText(progressAt79Pct, wordItem, "puella");

    expect(getHighestOpenChapterId(progress, course.chapters)).toBe(2);
    expect(progress.cardsByChapter[1]).toMatchObject({
      "word:puella": { updatedAt: NOW },
      "word:servus": { updatedAt: 0 },
      "form:noun-1:nominative-plural": { updatedAt: 0 },
      "unit:1.g1": { updatedAt: 0 },
    });
  });

  test("a replay changes nothing", () => {
    expect(applyText(createProgressAt(1), wordItem, "puella", { kind: "replay" })).toEqual(
      createProgressAt(1)
    );
  });
});

describe("finishSession", () => {
  test.each([
    [false, true],
    [true, false],
  ])("a lesson all right with usedHint %s has isPerfect %s", (usedHint, isPerfect) => {
    const { changes } = finishWith({
      kind: "lesson",
      chapterId: 1,
      correctCount: 10,
      itemCount: 10,
      usedHint,
    });

    expect(changes.logs).toMatchObject([{ id: "write-1", xp: 10, isPerfect }]);
  });

  test.each([
    [11, false, 8],
    [12, true, 9],
  ])(
    "a boss with %i of 15 has isPassed %s and leaves chapter %i open",
    (correctCount, isPassed, openChapterId) => {
      expect(finishWith({ kind: "boss", chapterId: 8, correctCount, itemCount: 15 })).toMatchObject(
        { isPassed, openChapterId, log: { xp: 20 } }
      );
    }
  );

  test("a failed chapter test generates no cards", () => {
    expect(
      finishWith({ kind: "chapterTest", chapterId: 1, correctCount: 7, itemCount: 10 })
    ).toMatchObject({ isPassed: false, openChapterId: 1, changes: { cards: [] } });
  });

  test("a passed chapter test generates cards at 2 repetitions and 15 days", () => {
    const { changes, openChapterId } = finishWith({
      kind: "chapterTest",
      chapterId: 1,
      correctCount: 8,
      itemCount: 10,
    });

    expect(openChapterId).toBe(2);
    expect(changes.cards[0]).toMatchObject({ id: "word:puella", repetitions: 2, intervalDays: 15 });
  });

  test("a replay is not logged", () => {
    expect(
      finishWith({ kind: "replay", chapterId: 1, correctCount: 2, itemCount: 2 }).changes
    ).toEqual(createChanges());
  });
});

test.each([
  ["videre", [21]],
  ["ager", [7]],
  ["amare", []],
])("the principal parts of %s get their card in chapters %j", (wordId, expected) => {
  const chapters = course.chapters
    .slice(0, 24)
    .filter((chapter) =>
      listChapterCardTargets(course, chapter).some(({ id }) => id === `parts:${wordId}`)
    );

  expect(chapters.map(({ id }) => id)).toEqual(expected);
});
