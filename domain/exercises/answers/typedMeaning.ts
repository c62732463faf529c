import type { Course, Language, Localized, Word } from "@/domain/course";

import {
  findWordsByMeaning,
  listMeaningVariants,
  type MeaningVariant,
  normalizeMeaning,
  removeBrackets,
} from "../meanings";
import type { AnswerCheck } from "../types";
import { listHomographs } from "../wordIndex";
import { CORRECT, INCORRECT } from "./answerChecks";
import { isTolerableTypo } from "./typos";

/** Matches a comma, semicolon, slash or line break outside brackets. */
const LIST_SEPARATOR_PATTERN = /[,;/\n](?![^()]*\))/;
const INFINITIVE_MARKER_PATTERNS: Localized<RegExp> = { de: /^zu /, en: /^to / };
/** Matches what a vocabulary list adds for a verb's complement: "jdn. bitten", "want to". */
const PLACEHOLDER_PATTERNS: Localized<RegExp> = {
  de: /(^| )(etw|etwas|jm?d[mns]?|jemande[mn])(?= |$)/g,
  en: / (sb|sth|someone|somebody|something|to$)(?= |$)/g,
};
const TRAILING_REFLEXIVE_PATTERN = /^(.+) (sich)$/;
const LIST_CONJUNCTIONS: Localized<string[]> = { de: ["und", "oder"], en: ["and", "or"] };

export function splitMeanings(input: string, language: Language): string[] {
  return input
    .normalize("NFC")
    .split(LIST_SEPARATOR_PATTERN)
    .filter((part) => normalizeMeaning(part, language).key !== "");
}

/**
 * Returns the readings of one typed meaning: as it is and without brackets; for a verb also without
 * "to" or placeholders, and with "freuen (sich)" as "sich freuen".
 */
export function listReadings(part: string, word: Word, language: Language): MeaningVariant[] {
  const texts = [part, removeBrackets(part)].map((text) => normalizeMeaning(text, language).text);
  if (word.pos === "verb") {
    texts.push(...texts.map((text) => text.replace(INFINITIVE_MARKER_PATTERNS[language], "")));
    texts.push(...texts.map((text) => text.replace(PLACEHOLDER_PATTERNS[language], "")));
    texts.push(...texts.map((text) => text.replace(TRAILING_REFLEXIVE_PATTERN, "$2 $1")));
  }
  return [...new Set(texts)].filter(Boolean).map((text) => normalizeMeaning(text, language));
}

/** True if `part` is several meanings that only spaces, "and" or "or" separate. */
function isMeaningList(
  part: string,
  isMeaning: (text: string) => boolean,
  language: Language
): boolean {
  const terms = normalizeMeaning(part, language).text.split(" ");
  const startIndices = [0];
  for (let end = 1; end <= terms.length; end += 1) {
    if (!startIndices.some((start) => isMeaning(terms.slice(start, end).join(" ")))) {
      continue;
    }
    if (end === terms.length) {
      return true;
    }
    startIndices.unshift(end);
    if (LIST_CONJUNCTIONS[language].includes(terms[end])) {
      startIndices.unshift(end + 1);
    }
  }
  return false;
}

function checkPart(course: Course, word: Word, part: string, language: Language): AnswerCheck {
  // The prompt shows only the lemma, so the meanings of an identically spelt word pass too.
  const variants = listHomographs(course, word)
    .filter(({ lemma }) => lemma === word.lemma)
    .flatMap((homograph) => listMeaningVariants(homograph, language));
  const isMeaning = (text: string): boolean =>
    listReadings(text, word, language).some(({ key }) =>
      variants.some((variant) => variant.key === key)
    );
  if (isMeaning(part)) {
    return CORRECT;
  }

  const readings = listReadings(part, word, language);
  const intended = variants.find((variant) =>
    readings.some((reading) => isTolerableTypo(reading, variant))
  );
  if (!intended && !isMeaningList(part, isMeaning, language)) {
    return INCORRECT;
  }
  if (readings.some(({ key }) => findWordsByMeaning(course, key, language).length > 0)) {
    return INCORRECT;
  }
  return intended
    ? { isCorrect: true, note: { kind: "typo", expected: intended.source } }
    : CORRECT;
}

/** Every listed meaning must be right, and at most one can have a typo. */
export function checkTypedMeaning(
  course: Course,
  word: Word,
  input: string,
  language: Language
): AnswerCheck {
  let result = INCORRECT;
  for (const part of splitMeanings(input, language)) {
    const check = checkPart(course, word, part, language);
    if (!check.isCorrect || (check.note && result.note)) {
      return INCORRECT;
    }
    if (!result.note) {
      result = check;
    }
  }
  return result;
}
