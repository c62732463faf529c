import type { Word } from "@/domain/course";
import { CASES, hasAnyTag, hasTags, NUMBERS, PERSONS, type Tag } from "@/domain/latin";

import type { ReportError } from "../source/errors";
import type { UnresolvedToken } from "./resolveTokens";
import { type Candidate, preferCandidates } from "./scope";
import { areAdjacent } from "./tokenize";

/** Plain lemmas of the prepositions that are never adverbs and never follow their noun. */
const STRICT_PREPOSITIONS = new Set([
  "a",
  "ab",
  "ad",
  "apud",
  "cum",
  "de",
  "e",
  "erga",
  "ex",
  "in",
  "inter",
  "ob",
  "per",
  "prae",
  "pro",
  "propter",
  "sine",
  "sub",
  "trans",
]);
const AGREEMENT_TAGS: readonly Tag[] = [...CASES, ...NUMBERS];

/** Narrows the candidates of each preposition and of its object in place, and reports a wrong case. */
export function narrowPrepositionalPhrases(tokens: UnresolvedToken[], report: ReportError): void {
  for (const [index, token] of tokens.entries()) {
    const preposition = token.candidates.find(({ word }) => isStrictPreposition(word))?.word;
    const object = getNextToken(tokens, index);
    if (!preposition || object?.candidates.length === 0) {
      continue;
    }

    const otherCandidates = token.candidates.filter(({ word }) => word !== preposition);
    const objectCandidates =
      object?.candidates.filter((candidate) => canFollow(candidate, preposition)) ?? [];
    if (!object || objectCandidates.length === 0) {
      if (otherCandidates.length > 0) {
        token.candidates = otherCandidates;
      } else {
        report(
          `"${token.text}": must be followed by the ${preposition.governedCases.join(" or ")}`
        );
      }
    } else if (otherCandidates.length === 0) {
      // "in eō" and "ā quō" are never the adverbs of that spelling.
      object.candidates = preferCandidates(objectCandidates, (candidate) =>
        hasAnyTag(candidate.form, CASES)
      );
      narrowToAdjective(getNextToken(tokens, index + 1), object);
    }
  }
}

function isStrictPreposition(word: Word): boolean {
  return word.pos === "preposition" && STRICT_PREPOSITIONS.has(word.lemmaPlain);
}

function getNextToken(tokens: UnresolvedToken[], index: number): UnresolvedToken | undefined {
  const next = tokens.at(index + 1);
  return next && areAdjacent(tokens[index], next) ? next : undefined;
}

/** A genitive attribute, an adverb or an indeclinable word can stand before the object. */
function canFollow(candidate: Candidate, preposition: Word): boolean {
  if (hasAnyTag(candidate.form, CASES)) {
    return hasAnyTag(candidate.form, [...preposition.governedCases, "genitive"]);
  }
  return (
    !hasAnyTag(candidate.form, [...PERSONS, "infinitive"]) &&
    !["conjunction", "preposition"].includes(candidate.word.pos)
  );
}

/** In "in magnīs silvīs", the noun has the case and number of the adjective. */
function narrowToAdjective(noun: UnresolvedToken | undefined, adjective: UnresolvedToken): void {
  if (!noun?.candidates.every(({ word }) => word.pos === "noun")) {
    return;
  }
  if (!adjective.candidates.every(({ word }) => word.pos === "adjective")) {
    return;
  }
  noun.candidates = preferCandidates(noun.candidates, ({ form }) =>
    adjective.candidates.some((candidate) =>
      hasTags(
        form,
        candidate.form.tags.filter((tag) => AGREEMENT_TAGS.includes(tag))
      )
    )
  );
}
