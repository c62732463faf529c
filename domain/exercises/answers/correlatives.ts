import type { Clause, Phrase } from "@/domain/course";

import { listOwnPhrases } from "../sentencePhrases";

const COMPARATIVE_CONJUNCTIONS = ["ac", "atque", "quam", "quam ut"];
const RESULT_CONJUNCTIONS = ["ut", "ut nōn"];
const DEGREE_WORD_IDS = ["tam", "adeo", "tantus", "talis", "tot", "totiens"];
const COMPARISON_WORD_IDS = [...DEGREE_WORD_IDS, "aliter", "perinde", "aeque", "magis", "potius"];
/** A comparative with its own dictionary entry, such as maior, has no `comparative` tag. */
const COMPARATIVE_LEMMA_PATTERN = /ior$|^(minor|minus|plus|plures)$/;

function hasConjunction(clause: Clause, conjunctions: readonly string[]): boolean {
  return (
    clause.kind === "subordinate" &&
    listOwnPhrases(clause).some(
      ({ element, text }) => element === "conjunction" && conjunctions.includes(text)
    )
  );
}

export function isComparativeClause(clause: Clause): boolean {
  return hasConjunction(clause, COMPARATIVE_CONJUNCTIONS);
}

/** True if `clause` completes `phrase`: aliter … ac, maior … quam, tam … ut. */
export function isCorrelative(phrase: Phrase, clause: Clause): boolean {
  if (isComparativeClause(clause)) {
    return phrase.tokens.some(
      ({ wordId, analyses }) =>
        COMPARISON_WORD_IDS.includes(wordId) ||
        COMPARATIVE_LEMMA_PATTERN.test(wordId) ||
        analyses.some((tags) => tags.includes("comparative"))
    );
  }
  return (
    hasConjunction(clause, RESULT_CONJUNCTIONS) &&
    phrase.tokens.some(({ wordId }) => DEGREE_WORD_IDS.includes(wordId))
  );
}
