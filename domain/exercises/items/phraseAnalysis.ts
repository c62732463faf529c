import type { AnnotatedSentence, Clause, Course, Phrase, Token } from "@/domain/course";
import { analyzeLexemeForm, CASES, findForm, NUMBERS, PERSONS, type Tag } from "@/domain/latin";

import { splitForm } from "../forms";
import { listOwnPhrases, listPhrases } from "../sentencePhrases";
import type { PhraseAnalysis, SplitForm, TextRange } from "../types";

const DECIDING_TAGS: readonly Tag[] = ["infinitive", ...PERSONS, ...CASES];

export function getHeadToken(phrase: Phrase): Token {
  return phrase.tokens[phrase.headIndex];
}

function listDecidingTags({ analyses }: Token): Tag[] {
  const isCertain = (tag: Tag): boolean => analyses.every((tags) => tags.includes(tag));
  const tags = DECIDING_TAGS.filter(isCertain);
  return PERSONS.some(isCertain) ? [...tags, ...NUMBERS.filter(isCertain)] : tags;
}

export function splitToken(course: Course, token: Token): SplitForm {
  const text = token.text.slice(0, token.text.length - (token.enclitic?.length ?? 0));
  const word = course.findWord(token.wordId);
  const form = word && findForm(word, token.analyses[0]);
  if (!word || form?.spellings[0].toLowerCase() !== text.toLowerCase()) {
    return { stem: text, ending: "" };
  }
  return splitForm(word, form);
}

/** False where a preposition or agreement selects the case: ante vesperum is no object. */
function isDecidedByForm(course: Course, phrase: Phrase, tags: readonly Tag[]): boolean {
  if (phrase.element === "attribute") {
    return tags.includes("genitive");
  }
  if (phrase.element !== "adverbial") {
    return true;
  }
  const hasPreposition = phrase.tokens.some(
    ({ wordId }) => course.findWord(wordId)?.pos === "preposition"
  );
  return !hasPreposition && (tags.includes("ablative") || tags.includes("locative"));
}

export function analyzePhrase(course: Course, phrase: Phrase, clause: Clause): PhraseAnalysis {
  const token = getHeadToken(phrase);
  const tags = listDecidingTags(token);
  return {
    text: phrase.text,
    element: phrase.element,
    clauseKind: clause.kind,
    head: splitToken(course, token),
    tags: isDecidedByForm(course, phrase, tags) ? tags : [],
  };
}

export function getPhraseRange(sentence: AnnotatedSentence, phrase: Phrase): TextRange {
  const phrases = listPhrases(sentence.clauses);
  const tokens = phrases.slice(0, phrases.indexOf(phrase) + 1).flatMap((other) => other.tokens);
  let start = 0;
  let end = 0;
  for (const token of tokens) {
    const offset = sentence.la.indexOf(token.text, end);
    if (token === phrase.tokens[0]) {
      start = offset;
    }
    end = offset + token.text.length;
  }
  return [start, end];
}

function canBeNominative(course: Course, phrase: Phrase): boolean {
  const { text, wordId } = getHeadToken(phrase);
  const word = course.findWord(wordId);
  return (
    word !== undefined &&
    analyzeLexemeForm(text, word).some(({ form }) => form.tags.includes("nominative"))
  );
}

/** True if the forms in `clause` leave more than one reading of `phrase`. */
export function isElementAmbiguous(course: Course, phrase: Phrase, clause: Clause): boolean {
  const phrases = listOwnPhrases(clause);
  const hasAmbiguousObject = (): boolean =>
    phrases.some(
      (other) =>
        other.element === "object" &&
        (clause.kind === "accusativeWithInfinitive" || canBeNominative(course, other))
    );
  switch (phrase.element) {
    case "subject":
      return phrases.some(({ element }) => element === "predicateNoun") || hasAmbiguousObject();
    case "object":
      return hasAmbiguousObject();
    case "predicateNoun":
      return true;
    case "dativeObject":
    case "attribute":
      return canBeNominative(course, phrase);
    default:
      return false;
  }
}
