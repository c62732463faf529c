import { shuffleValues } from "../random";
import type { Random } from "../types";

export const MIN_DISTRACTOR_COUNT = 2;
export const MAX_DISTRACTOR_COUNT = 3;

export function createChoices<Choice extends string>(
  correctChoice: Choice,
  distractors: readonly Choice[],
  random: Random
): { choices: Choice[]; correctChoice: Choice } {
  const choices = [...new Set([correctChoice, ...distractors])].slice(0, MAX_DISTRACTOR_COUNT + 1);
  return { choices: shuffleValues(choices, random), correctChoice };
}
