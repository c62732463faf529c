import type { Course, Language, Localized, Word } from "@/domain/course";
import { analyzeForm, type PartOfSpeech } from "@/domain/latin";

import { listBrackets, listMeaningVariants, normalizeMeaning } from "../meanings";
import type { AnswerCheck } from "../types";
import { CORRECT, INCORRECT } from "./answerChecks";
import { matchesDictionaryEntry, splitLatinTerms } from "./dictionaryEntry";

/** Parts of speech that can translate each other: "also" is et or etiam. */
const INTERCHANGEABLE_PARTS_OF_SPEECH: readonly (readonly PartOfSpeech[])[] = [
  ["adverb", "conjunction", "particle", "interjection"],
  ["adjective", "pronoun", "numeral"],
];

/** Brackets that show a construction, "bitten (um)", and do not narrow the sense, "you (plural)". */
const CONSTRUCTION_BRACKET_PATTERNS: Localized<RegExp> = {
  de: /^\((an|auf|aus|bei|für|gegen|in|mit|nach|über|um|von|vor|zu|sich|etwas|jemande[mn])[ ,)]/,
  en: /^\((with |(about|against|as|at|for|from|in|into|of|on|over|to|up|with|oneself)\))/,
};

/** A meaning that holds only in a comparison: atque is no translation of a plain "as". */
const COMPARISON_MEANING_PATTERN = /^\((im Vergleich|in comparisons)\)/;

function canShareMeaning(first: Word, second: Word): boolean {
  return (
    first.pos === second.pos ||
    INTERCHANGEABLE_PARTS_OF_SPEECH.some(
      (group) => group.includes(first.pos) && group.includes(second.pos)
    )
  );
}

function removeConstructionBrackets(meaning: string, language: Language): string {
  return listBrackets(meaning)
    .filter((bracket) => CONSTRUCTION_BRACKET_PATTERNS[language].test(bracket))
    .reduce((text, bracket) => text.replace(bracket, ""), meaning);
}

/** True if `candidate` translates one of the meanings that the prompt for `word` shows. */
function isSynonym(candidate: Word, word: Word, language: Language): boolean {
  if (!canShareMeaning(candidate, word)) {
    return false;
  }
  const candidateKeys = listMeaningVariants(candidate, language)
    .filter(({ source }) => !COMPARISON_MEANING_PATTERN.test(source))
    .map(({ key }) => key);
  return word.meanings[language]
    .flatMap((meaning) => [meaning, removeConstructionBrackets(meaning, language)])
    .some((meaning) => candidateKeys.includes(normalizeMeaning(meaning, language).key));
}

export function checkTypedLatin(
  course: Course,
  word: Word,
  input: string,
  language: Language
): AnswerCheck {
  const terms = splitLatinTerms(input);
  if (terms.length === 0) {
    return INCORRECT;
  }
  if (matchesDictionaryEntry(terms, word)) {
    return CORRECT;
  }

  const findSynonym = (wordId: string): Word | undefined => {
    const candidate = course.findWord(wordId);
    return candidate && isSynonym(candidate, word, language) ? candidate : undefined;
  };
  // A headword has one term, or two as in rēs pūblica.
  const synonym = [...new Set([terms[0], terms.slice(0, 2).join(" ")])]
    .flatMap((headword) => analyzeForm(headword, course.getStemIndex(), findSynonym))
    .map(({ lexemeId }) => course.getWord(lexemeId))
    .find((candidate) => matchesDictionaryEntry(terms, candidate));
  if (!synonym) {
    return INCORRECT;
  }
  return { isCorrect: true, note: { kind: "synonym", given: synonym.lemma, expected: word.lemma } };
}
