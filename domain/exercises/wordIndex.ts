import type { Course, Word } from "@/domain/course";
import { memoize } from "@/domain/collections";

function groupWords(course: Course, getKeys: (word: Word) => string[]): Map<string, Word[]> {
  const groups = new Map<string, Word[]>();
  listCourseWords(course).forEach((word) => {
    getKeys(word).forEach((key) => {
      const group = groups.get(key);
      if (group) {
        group.push(word);
      } else {
        groups.set(key, [word]);
      }
    });
  });
  return groups;
}

const getWordsByClass = memoize((course: Course) => groupWords(course, (word) => word.wordClasses));

const getWordsByPlainLemma = memoize((course: Course) =>
  groupWords(course, (word) => [word.lemmaPlain])
);

export function listCourseWords(course: Course): readonly Word[] {
  return course.getReachedWords(course.chapters.length);
}

/** `wordClass` is a part of speech or an inflection class. The result is in course order. */
export function listClassWords(course: Course, wordClass: string): readonly Word[] {
  return getWordsByClass(course).get(wordClass) ?? [];
}

/** Returns the words spelt like `word` apart from macra, `word` included. */
export function listHomographs(course: Course, word: Word): readonly Word[] {
  return getWordsByPlainLemma(course).get(word.lemmaPlain) ?? [];
}
