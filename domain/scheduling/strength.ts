import type { ReviewCard } from "@/domain/progress";

export type StrengthLevel = 0 | 1 | 2 | 3 | 4 | 5;

/** 0 for an unanswered or lapsed card. Each of five grade 5 reviews in a row adds one level. */
export function getStrengthLevel(card: ReviewCard | undefined): StrengthLevel {
  if (!card || card.repetitions === 0) {
    return 0;
  }
  if (card.intervalDays >= 90) {
    return 5;
  }
  if (card.intervalDays >= 30) {
    return 4;
  }
  if (card.intervalDays >= 14) {
    return 3;
  }
  return card.intervalDays >= 6 ? 2 : 1;
}
