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

/** Reveals at most half of the letters. */
export function createInitialLettersHint(solution: string): Hint {
  const letters = solution.replace(/[\s!?.,…'’-]/g, "");
  const prefixLength = Math.min(MAX_PREFIX_LENGTH, Math.floor(letters.length / 2));
  return {
    kind: "initialLetters",
    prefix: solution
      .replace(/^[\s-]+/, "")
      .slice(0, prefixLength)
      .trim(),
    letterCount: letters.length,
  };
}
