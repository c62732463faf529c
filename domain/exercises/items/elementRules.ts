import type { Clause, Phrase, SentenceElement, Token } from "@/domain/course";
import type { Tag } from "@/domain/latin";

import { listOwnPhrases } from "../sentencePhrases";
import { getHeadToken } from "./phraseAnalysis";

/** The elements of chapter 1, which every learner can be offered. */
export const BASIC_ELEMENTS: readonly SentenceElement[] = ["subject", "predicate", "predicateNoun"];

export const NAMED_ELEMENTS: readonly SentenceElement[] = [
  ...BASIC_ELEMENTS,
  "object",
  "dativeObject",
  "adverbial",
  "attribute",
  "address",
];

function canHaveTag({ analyses }: Token, tag: Tag): boolean {
  return analyses.some((tags) => tags.includes(tag));
}

/**
 * Grammars disagree on the element of an infinitive, a genitive or ablative object, a dative of
 * purpose and a connective such as tamen. Such a phrase is neither asked for nor a distractor.
 */
export function hasUndisputedElement(phrase: Phrase): boolean {
  const head = getHeadToken(phrase);
  switch (phrase.element) {
    case "object":
      return canHaveTag(head, "accusative");
    case "subject":
      return !canHaveTag(head, "infinitive");
    case "predicateNoun":
    case "adverbial":
      return !head.analyses.every((tags) => tags.includes("dative"));
    default:
      return NAMED_ELEMENTS.includes(phrase.element);
  }
}

/** True if `element` is not the label of `phrase`, but can be defended for it or for a part of it. */
export function isAlternativeElement(
  { phrase, clause }: { phrase: Phrase; clause: Clause },
  element: SentenceElement
): boolean {
  if (phrase.element === "predicate") {
    const hasVerbalAdjective = phrase.tokens.some(
      (token) => canHaveTag(token, "gerundive") || canHaveTag(token, "participle")
    );
    return element === "predicateNoun" && hasVerbalAdjective;
  }
  switch (element) {
    case "subject":
      // In iūdicem mentīrī nōn decet, the accusative is also the subject of the infinitive.
      return (
        phrase.element === "object" &&
        listOwnPhrases(clause).some((other) => canHaveTag(getHeadToken(other), "infinitive"))
      );
    case "adverbial":
    case "predicateNoun":
      // The label also covers the datives of advantage, agent, possession and purpose.
      return phrase.element === "dativeObject";
    case "dativeObject":
      return phrase.element === "attribute" && canHaveTag(getHeadToken(phrase), "dative");
    case "attribute":
      return phrase.element !== "attribute" && phrase.tokens.length > 1;
    default:
      return false;
  }
}
