import type { Course, Word } from "@/domain/course";
import {
  type Analysis,
  analyzeForm,
  analyzeLexemeForm,
  analyzeMalformation,
  type Form,
  getDisplayTags,
  getInflectionClass,
  normalizeLatin,
} from "@/domain/latin";

import { getTagDistance, splitForm } from "../forms";
import type { Diagnosis, ItemBase } from "../types";
import { summarizeWord } from "../wordSummary";

/** Added to the tag distance, which is always smaller, to rank analyses. */
const UNINTRODUCED_FORM_PENALTY = 100;

/**
 * Reads `text` as the form of `word` nearest to `expected`, preferring introduced forms.
 * `requiresMacra` is for a choice or a tile, whose spelling is exact.
 */
export function diagnoseOtherForm(
  course: Course,
  { scopeChapterId }: ItemBase,
  attempt: { text: string; word: Word; expected: Form; requiresMacra: boolean }
): Diagnosis | undefined {
  const { text, word, expected, requiresMacra } = attempt;
  const getRank = ({ form }: Analysis): number =>
    getTagDistance(form.tags, expected.tags) +
    (course.isFormIntroduced(word, form.tags, scopeChapterId) ? 0 : UNINTRODUCED_FORM_PENALTY);
  const nearest = analyzeLexemeForm(text, word)
    .filter(({ spelling }) => !requiresMacra || normalizeLatin(spelling) === normalizeLatin(text))
    .sort((left, right) => getRank(left) - getRank(right))
    .at(0);
  if (!nearest || nearest.form.key === expected.key) {
    return undefined;
  }
  return {
    kind: "otherForm",
    given: nearest.spelling,
    givenTags: getDisplayTags(word, nearest.form.tags),
    expected: splitForm(expected),
    expectedTags: getDisplayTags(word, expected.tags),
  };
}

export function diagnoseMalformation(
  text: string,
  word: Word,
  expected: Form
): Diagnosis | undefined {
  const malformation = analyzeMalformation(text, word, expected);
  if (!malformation) {
    return undefined;
  }
  if (malformation.kind === "wrongStem") {
    return { kind: "wrongStem", givenStem: malformation.stem, expected: splitForm(expected) };
  }
  return {
    kind: "foreignEnding",
    givenEnding: malformation.ending,
    givenClass: malformation.inflectionClass,
    expected: splitForm(expected),
    expectedClass: getInflectionClass(word),
  };
}

/** Reads `text` as a form of a reached word other than `word`, preferring its part of speech. */
export function diagnoseDifferentWord(
  course: Course,
  { scopeChapterId, language }: ItemBase,
  text: string,
  word: Word
): Diagnosis | undefined {
  const findOtherWord = (wordId: string): Word | undefined => {
    const other = course.findWord(wordId);
    return other && other !== word && other.chapterId <= scopeChapterId ? other : undefined;
  };
  const words = analyzeForm(text, course.getStemIndex(), findOtherWord)
    .filter(({ enclitic }) => !enclitic)
    .map(({ lexemeId }) => course.getWord(lexemeId));
  const match = words.find(({ pos }) => pos === word.pos) ?? words.at(0);
  return match && { kind: "differentWord", word: summarizeWord(match, language) };
}
