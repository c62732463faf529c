import { memoizeById } from "@/domain/collections";

import { getFormChapterId } from "./formScope";
import type { ChapterBody, ChapterSummary, Course, CourseSource, Lexicon, Word } from "./types";

function requireFound<Value>(value: Value | undefined, kind: string, id: string | number): Value {
  if (value === undefined) {
    throw new Error(`The course has no ${kind} with id ${id}`);
  }
  return value;
}

/** Wraps compiled data. The lexicon and each chapter body are loaded once, on first use. */
export function createCourse(source: CourseSource): Course {
  const { sections, chapters, formRules } = source.index;
  const getLexicon = memoizeById<void, Lexicon>(source.loadLexicon);
  const getWordsById = memoizeById<void, Map<string, Word>>(
    () => new Map(getLexicon().words.map((word) => [word.id, word]))
  );
  const getPendingRules = memoizeById((chapterId: number) =>
    formRules.filter((rule) => rule.chapterId > chapterId)
  );

  function getChapter(chapterId: number): ChapterSummary {
    return requireFound(chapters[chapterId - 1], "chapter", chapterId);
  }

  const getChapterBody = memoizeById((chapterId: number) => {
    if (!getChapter(chapterId).isComplete) {
      throw new Error(`Chapter ${chapterId} is incomplete and has no body`);
    }
    return source.loadChapterBody(chapterId);
  });

  /** The id of a grammar unit, form item or sentence starts with its chapter id. */
  function getBodyItem<Item extends { id: string }>(
    id: string,
    kind: string,
    getItems: (body: ChapterBody) => Item[]
  ): Item {
    const items = getItems(getChapterBody(Number.parseInt(id, 10)));
    const match = items.find((item) => item.id === id);
    return requireFound(match, kind, id);
  }

  return {
    sections,
    chapters,
    getChapter,
    getSectionOfChapter: (chapterId) => sections[getChapter(chapterId).sectionId - 1],
    isFormIntroduced: (word, tags, chapterId) =>
      getFormChapterId(getPendingRules(chapterId), word, tags) <= chapterId,
    getWord: (wordId) => requireFound(getWordsById().get(wordId), "word", wordId),
    findWord: (wordId) => getWordsById().get(wordId),
    getChapterWords: memoizeById((chapterId: number) =>
      getLexicon().words.filter((word) => word.chapterId === chapterId)
    ),
    getReachedWords: memoizeById((chapterId: number) =>
      getLexicon().words.filter((word) => word.chapterId <= chapterId)
    ),
    getStemIndex: () => getLexicon().stemIndex,
    getChapterBody,
    getExample: (word) => getChapterBody(word.chapterId).examples[word.id],
    getGrammarUnit: (id) => getBodyItem(id, "grammar unit", (body) => body.grammarUnits),
    getFormItem: (id) => getBodyItem(id, "form item", (body) => body.formItems),
    getSentence: (id) => getBodyItem(id, "sentence", (body) => body.sentences),
  };
}
