import { createChanges, getDayStart, listCards, toLocalDate } from "@/domain/progress";
import type {
  CardTarget,
  LearnerProgress,
  LocalDate,
  ProgressChanges,
  ReviewCard,
  WriteContext,
} from "@/domain/progress";

import { createReviewCard } from "./scheduleReview";

/** How the chapter was mastered: by its exercise sets or by the chapter test. */
export type CardOrigin = "mastery" | "chapterTest";

const MAX_GENERATED_CARDS_PER_DAY = 10;

const INITIAL_SCHEDULES: Record<CardOrigin, Pick<ReviewCard, "repetitions" | "intervalDays">> = {
  mastery: { repetitions: 0, intervalDays: 1 },
  chapterTest: { repetitions: 2, intervalDays: 15 },
};

function countGeneratedCardsByDueDate(cards: readonly ReviewCard[]): Map<LocalDate, number> {
  const counts = new Map<LocalDate, number>();
  for (const card of cards) {
    if (card.updatedAt > 0) {
      continue;
    }
    const dueDate = toLocalDate(card.dueAt);
    counts.set(dueDate, (counts.get(dueDate) ?? 0) + 1);
  }
  return counts;
}

/**
 * Creates a card for each of `targets` that has none. Due dates start after the initial interval
 * and fill each day up to 10 generated cards, those of earlier chapters included. The cards have
 * `updatedAt` 0, so that they lose a merge against any answered card.
 */
export function generateCards(
  progress: LearnerProgress,
  targets: readonly CardTarget[],
  origin: CardOrigin,
  { now, writeId }: WriteContext
): ProgressChanges {
  const existingCards = listCards(progress);
  const missingTargetsById = new Map(targets.map((target) => [target.id, target]));
  for (const card of existingCards) {
    missingTargetsById.delete(card.id);
  }

  const schedule = INITIAL_SCHEDULES[origin];
  const dueCounts = countGeneratedCardsByDueDate(existingCards);
  const remainingTargets = [...missingTargetsById.values()];
  const cards: ReviewCard[] = [];
  for (let dayOffset = schedule.intervalDays; remainingTargets.length > 0; dayOffset++) {
    const dueAt = getDayStart(now, dayOffset);
    const dueCount = dueCounts.get(toLocalDate(dueAt)) ?? 0;
    const capacity = Math.max(0, MAX_GENERATED_CARDS_PER_DAY - dueCount);
    for (const target of remainingTargets.splice(0, capacity)) {
      cards.push({ ...createReviewCard(target, now), ...schedule, dueAt, writeId });
    }
  }
  return createChanges({ cards });
}
