import { listTargetIds, mergeChanges } from "@/domain/progress";
import { createReviewCard } from "@/domain/scheduling";
import { course } from "@/services/course";

import {
  buildBossSession,
  buildChapterTestSession,
  buildFlashSession,
  buildLessonSession,
  buildPracticeSession,
  buildReviewSession,
} from "..";
import { listChapterCardTargets } from "../chapterCards";
import { pickCardContent } from "../items/cardItems";
import { createItemContext } from "../items/itemContext";
import { listViolations } from "./itemProperties";
import { createContext, createProgressAt, NOW, setScores } from "./sessionHelpers";

const cases = course.chapters
  .filter(({ isComplete }) => isComplete)
  .flatMap((chapter) =>
    ["de", "en"].map((language, index) => ({
      id: chapter.id,
      chapter,
      language,
      seed: 2 * chapter.id + index,
    }))
  );

describe.each(cases)("chapter $id in $language", ({ id, chapter, language, seed }) => {
  const cards = listChapterCardTargets(course, chapter).map((target, index) => ({
    ...createReviewCard(target, NOW),
    repetitions: index % 2,
  }));
  const progress = mergeChanges(createProgressAt(id, language), { cards });

  function buildLesson(set, score) {
    const context = createContext(setScores(progress, id, listTargetIds(set), score), { seed });
    return buildLessonSession(context, id, set.id);
  }

  function buildSessions() {
    const context = createContext(progress, { seed });
    const commonSessions = [
      buildFlashSession(context),
      buildPracticeSession(
        context,
        course.chapters.map((other) => other.id)
      ),
    ];
    if (chapter.isBoss) {
      return [...commonSessions, buildBossSession(context, id)];
    }
    return [
      ...commonSessions,
      ...chapter.sets.flatMap((set) => [buildLesson(set, 0), buildLesson(set, 1)]),
      buildLesson(chapter.sets[0], 2),
      buildChapterTestSession(context, id),
      buildReviewSession(context),
    ];
  }

  test("every kind of session has its full length and only valid items", () => {
    for (const { kind, items } of buildSessions()) {
      expect({ kind, itemCount: items.length, violations: listViolations(items, id) }).toEqual({
        kind,
        itemCount: kind === "boss" ? 15 : 10,
        violations: [],
      });
    }
  });

  test("every generated card can be reviewed", () => {
    const context = createItemContext(createContext(progress, { seed }));

    expect(cards.filter((card) => !pickCardContent(context, card))).toEqual([]);
  });

  test("a lesson introduces each new word before asking for it", () => {
    const unintroducedIds = chapter.sets.flatMap((set) => {
      const { items, introductions } = buildLesson(set, 0);
      const isIntroduced = (wordId, index) =>
        introductions.some(({ word, itemIndex }) => word.id === wordId && itemIndex <= index);
      return items
        .map((item) => item.word?.id ?? item.wordId)
        .filter(
          (wordId, index) =>
            wordId && course.getWord(wordId).chapterId === id && !isIntroduced(wordId, index)
        );
    });

    expect(unintroducedIds).toEqual([]);
  });
});
