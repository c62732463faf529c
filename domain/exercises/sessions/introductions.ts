import type { Course, Word } from "@/domain/course";

import type { ItemContext } from "../items/itemContext";
import { listPhrases } from "../sentencePhrases";
import type { ExerciseItem, WordIntroduction } from "../types";
import { summarizeWord } from "../wordSummary";

/** Words are introduced for two items at a time, so that an item does not just echo the last card. */
const ITEMS_PER_BATCH = 2;

function listItemWordIds(course: Course, item: ExerciseItem): string[] {
  if ("word" in item) {
    return [item.word.id];
  }
  if ("wordId" in item) {
    const noun = item.target && course.getFormItem(item.target.id).agreesWith;
    return noun ? [item.wordId, noun.wordId] : [item.wordId];
  }
  const phrases = item.target ? listPhrases(course.getSentence(item.target.id).clauses) : [];
  return phrases.flatMap(({ tokens }) => tokens.map(({ wordId }) => wordId));
}

/** Introduces each word that passes `isNew` before the first of `items` that uses it. */
export function createIntroductions(
  { course, language }: ItemContext,
  items: readonly ExerciseItem[],
  isNew: (word: Word) => boolean
): WordIntroduction[] {
  const introductions = new Map<string, WordIntroduction>();
  items.forEach((item, index) => {
    for (const wordId of listItemWordIds(course, item)) {
      const word = course.findWord(wordId);
      if (!word || introductions.has(wordId) || !isNew(word)) {
        continue;
      }
      const example = course.getExample(word);
      introductions.set(wordId, {
        itemIndex: index - (index % ITEMS_PER_BATCH),
        word: summarizeWord(word, language),
        example: { la: example.la, wordRange: example.wordRange, translation: example[language] },
      });
    }
  });
  return [...introductions.values()];
}
