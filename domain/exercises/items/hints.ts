import type { Hint } from "../types";

const MAX_PREFIX_LENGTH = 3;

/** Leaves the correct choice and one distractor. Sorting keeps the display order from leaking. */
export function createEliminationHint(item: {
  choices: readonly string[];
  correctChoice: string;
}): Hint {
  const distractors = item.choices.filter((choice) => choice !== item.correctChoice);
  return { kind: "removeChoices", choices: distractors.sort().slice(1) };
}

/** Reveals at most half of the letters, and never a prefix that `isAnswer` accepts. */
export function createInitialLettersHint(
  solution: string,
  isAnswer: (text: string) => boolean = () => false
): Hint {
  const letterCount = solution.replace(/[\s!?.,…'’-]/g, "").length;
  const prefixLength = Math.min(MAX_PREFIX_LENGTH, Math.floor(letterCount / 2));
  let prefix = solution
    .replace(/^[\s-]+/, "")
    .slice(0, prefixLength)
    .trim();
  while (prefix !== "" && isAnswer(prefix)) {
    prefix = prefix.slice(0, -1);
  }
  return { kind: "initialLetters", prefix, letterCount };
}
