import type { Course, Word } from "@/domain/course";
import {
  type Analysis,
  analyzeForm,
  analyzeLexemeForm,
  analyzeMalformation,
  type Form,
  GENDERS,
  getDisplayTags,
  getInflectionClass,
  normalizeLatin,
  type Tag,
} from "@/domain/latin";

import { listDisplayTags } from "../displayTags";
import { getTagDistance, MAIN_CASES, splitForm } from "../forms";
import type { Diagnosis, ItemBase } from "../types";
import { summarizeWord } from "../wordSummary";

type FormAttempt = Readonly<{
  text: string;
  word: Word;
  expected: Form;
  /** For a choice or a tile, whose spelling is exact. */
  requiresMacra?: boolean;
  /** For a word in a phrase, where the other words can rule out any one of its readings. */
  requiresSingleReading?: boolean;
}>;

function isGender(tag: Tag): boolean {
  return GENDERS.some((gender) => gender === tag);
}

/** Returns the further cases that are spelt like `nearest`: the ablative for the dative rosīs. */
function listOtherCases(nearest: Analysis, analyses: readonly Analysis[]): Tag[] {
  const adjacentForms = analyses.filter(
    ({ form, spelling }) =>
      spelling === nearest.spelling && getTagDistance(form.tags, nearest.form.tags) === 2
  );
  return MAIN_CASES.filter(
    (tag) =>
      !nearest.form.tags.includes(tag) && adjacentForms.some(({ form }) => form.tags.includes(tag))
  );
}

/** Reads `text` as the introduced form of `word` nearest to `expected`. */
export function diagnoseOtherForm(
  course: Course,
  { scopeChapterId }: ItemBase,
  { text, word, expected, requiresMacra, requiresSingleReading }: FormAttempt
): Extract<Diagnosis, { kind: "otherForm" }> | undefined {
  const getRank = ({ form }: Analysis): number => getTagDistance(form.tags, expected.tags);
  const analyses = analyzeLexemeForm(text, word)
    .filter(({ form }) => course.isFormIntroduced(word, form.tags, scopeChapterId))
    .filter(({ spelling }) => !requiresMacra || normalizeLatin(spelling) === normalizeLatin(text))
    .sort((left, right) => getRank(left) - getRank(right));
  const nearest = analyses.at(0);
  const readingCount = analyses.filter(({ form }) => !form.tags.includes("vocative")).length;
  if (requiresSingleReading && readingCount > 1) {
    return undefined;
  }
  if (!nearest || nearest.form.key === expected.key) {
    return undefined;
  }
  // A tag that the learner's chapter leaves out is still needed where the two forms differ in it.
  const displayTags = listDisplayTags(course, word, expected.tags, scopeChapterId);
  const listTags = (form: Form, other: Form): Tag[] =>
    getDisplayTags(word, form.tags)
      .filter((tag) => displayTags.includes(tag) || !other.tags.includes(tag))
      // The gender of victus es is no reason why vīcistī is wrong.
      .filter((tag) => !isGender(tag) || other.tags.some(isGender));
  return {
    kind: "otherForm",
    given: nearest.spelling,
    givenTags: [...listTags(nearest.form, expected), ...listOtherCases(nearest, analyses)],
    expected: splitForm(word, expected),
    expectedTags: listTags(expected, nearest.form),
  };
}

export function diagnoseMalformation(
  text: string,
  word: Word,
  expected: Form
): Diagnosis | undefined {
  const malformation = analyzeMalformation(text, word, expected);
  // A real form that is not introduced yet (amet) must not be called malformed.
  if (!malformation || analyzeLexemeForm(text, word).length > 0) {
    return undefined;
  }
  if (malformation.kind === "wrongStem") {
    return { kind: "wrongStem", givenStem: malformation.stem, expected: splitForm(word, expected) };
  }
  return {
    kind: "foreignEnding",
    givenEnding: malformation.ending,
    givenClass: malformation.inflectionClass,
    expected: splitForm(word, expected),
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
