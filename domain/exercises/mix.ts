import type { LearnerProgress, RecentAnswer } from "@/domain/progress";

import type { ExerciseSkill } from "./types";

export type MixReason = "insufficientData" | "balanced" | "weakVocab" | "weakForm";

export type AdaptiveMix = Readonly<{
  reason: MixReason;
  /** Rounded; null for a skill without a recent answer. */
  accuracyPct: Readonly<Record<ExerciseSkill, number | null>>;
}>;

export type ItemCounts = Readonly<Record<ExerciseSkill, number>>;

type Tally = Readonly<{ answerCount: number; correctCount: number }>;

export const SKILLS: readonly ExerciseSkill[] = ["vocab", "form", "syntax"];
export const SESSION_ITEM_COUNT = 10;

const MIN_ANSWER_COUNT = 5;
const MIN_ERROR_LEAD_PCT = 15;

function tallyAnswers(answers: readonly RecentAnswer[], skill: ExerciseSkill): Tally {
  const skillAnswers = answers.filter((answer) => answer.skill === skill);
  return {
    answerCount: skillAnswers.length,
    correctCount: skillAnswers.filter((answer) => answer.correct).length,
  };
}

function getAccuracyPct({ answerCount, correctCount }: Tally): number | null {
  return answerCount === 0 ? null : Math.round((100 * correctCount) / answerCount);
}

function getMixReason(vocab: Tally, form: Tally): MixReason {
  if (Math.min(vocab.answerCount, form.answerCount) < MIN_ANSWER_COUNT) {
    return "insufficientData";
  }
  // A single division keeps a lead of exactly 15 points free of rounding error.
  const formErrorLeadPct =
    (100 * (vocab.correctCount * form.answerCount - form.correctCount * vocab.answerCount)) /
    (vocab.answerCount * form.answerCount);
  if (formErrorLeadPct >= MIN_ERROR_LEAD_PCT) {
    return "weakForm";
  }
  return formErrorLeadPct <= -MIN_ERROR_LEAD_PCT ? "weakVocab" : "balanced";
}

export function getAdaptiveMix({
  recentAnswers,
}: Pick<LearnerProgress, "recentAnswers">): AdaptiveMix {
  const [vocab, form, syntax] = SKILLS.map((skill) => tallyAnswers(recentAnswers, skill));
  return {
    reason: getMixReason(vocab, form),
    accuracyPct: {
      vocab: getAccuracyPct(vocab),
      form: getAccuracyPct(form),
      syntax: getAccuracyPct(syntax),
    },
  };
}

/** Returns the items per skill in a session of `SESSION_ITEM_COUNT`. */
export function getItemCounts(
  progress: Pick<LearnerProgress, "recentAnswers">,
  isSyntaxChapter = false
): ItemCounts {
  const { reason } = getAdaptiveMix(progress);
  if (reason === "weakVocab") {
    return { vocab: 6, form: 2, syntax: 2 };
  }
  if (reason === "weakForm") {
    return { vocab: 2, form: 6, syntax: 2 };
  }
  return getEvenItemCounts(isSyntaxChapter);
}

export function getEvenItemCounts(isSyntaxChapter: boolean): ItemCounts {
  return isSyntaxChapter ? { vocab: 3, form: 3, syntax: 4 } : { vocab: 4, form: 4, syntax: 2 };
}
