import type { AnsweredItem, Diagnosis } from "@/domain/exercises";

import type { AnswerContext } from "./context";

const NEAR_MISS_KINDS: Diagnosis["kind"][] = [
  "otherForm",
  "foreignEnding",
  "wrongStem",
  "wordOrder",
];

/** Describes the last of `answeredItems`, which must not be empty. */
export function createAnswerContext(
  answeredItems: readonly AnsweredItem[],
  isBoss: boolean
): AnswerContext {
  const results = answeredItems.map((answeredItem) => answeredItem.isCorrect);
  const lastIndex = results.length - 1;

  return {
    kind: "answer",
    result: getResult(answeredItems[lastIndex]),
    runLength: lastIndex - results.lastIndexOf(false),
    boss: isBoss
      ? { correctCount: results.filter(Boolean).length, answeredCount: results.length }
      : undefined,
  };
}

function getResult({ isCorrect, usedHint, diagnosis }: AnsweredItem): AnswerContext["result"] {
  if (isCorrect) {
    return usedHint ? "correctWithHint" : "correct";
  }
  if (!diagnosis) {
    return "revealed";
  }
  return NEAR_MISS_KINDS.includes(diagnosis.kind) ? "nearMiss" : "incorrect";
}
