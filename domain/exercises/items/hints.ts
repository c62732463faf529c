import { getCommonEdges } from "../answers/textDifference";
import type { Hint } from "../types";

type AnswerTest = (text: string) => boolean;

const MAX_WORD_PREFIX_LENGTH = 3;
const MIN_HIDDEN_FORM_LENGTH = 2;

/** Leaves the correct choice and one distractor. Sorting keeps the display order from leaking. */
export function createEliminationHint(item: {
  choices: readonly string[];
  correctChoice: string;
}): Hint {
  const distractors = item.choices.filter((choice) => choice !== item.correctChoice);
  return { kind: "removeChoices", choices: distractors.sort().slice(1) };
}

function createInitialLettersHint(
  solution: string,
  prefixLength: number,
  isAnswer: AnswerTest
): Hint {
  let prefix = solution
    .replace(/^[\s-]+/, "")
    .slice(0, prefixLength)
    .trim();
  while (prefix !== "" && isAnswer(prefix)) {
    prefix = prefix.slice(0, -1);
  }
  return { kind: "initialLetters", prefix, letterCount: countLetters(solution) };
}

function countLetters(text: string): number {
  return text.replace(/[\s!?.,…'’-]/g, "").length;
}

/** Reveals at most half of the letters, and never a prefix that `isAnswer` accepts. */
export function createWordPrefixHint(solution: string, isAnswer: AnswerTest): Hint {
  const prefixLength = Math.min(MAX_WORD_PREFIX_LENGTH, Math.floor(countLetters(solution) / 2));
  return createInitialLettersHint(solution, prefixLength, isAnswer);
}

/** The lemma is shown, so the prefix runs to the first letter in which `solution` differs from it. */
export function createFormPrefixHint(solution: string, lemma: string, isAnswer: AnswerTest): Hint {
  const { prefixLength: sharedLength } = getCommonEdges(solution, lemma);
  const maxLength = Math.max(1, solution.length - MIN_HIDDEN_FORM_LENGTH);
  return createInitialLettersHint(solution, Math.min(sharedLength + 1, maxLength), isAnswer);
}
