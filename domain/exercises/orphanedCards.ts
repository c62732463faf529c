import type { Course } from "@/domain/course";
import {
  type CardGroup,
  getCardGroupKey,
  getHighestOpenChapterId,
  type LearnerProgress,
  type ReviewCard,
  type Timestamp,
} from "@/domain/progress";
import { listDueCards } from "@/domain/scheduling";

import { type CardScope, pickCardContent } from "./items/cardItems";
import { SESSION_ITEM_COUNT } from "./mix";

/**
 * Returns the due cards that the next review skips. Later cards are not checked, because that takes
 * inflecting every due word; an orphaned card is never answered, so it soon sorts first.
 */
function listOrphanedCards(scope: CardScope, now: Timestamp): ReviewCard[] {
  const orphanedCards: ReviewCard[] = [];
  let askableCount = 0;
  for (const card of listDueCards(scope.progress, now)) {
    if (askableCount === SESSION_ITEM_COUNT) {
      break;
    }
    if (pickCardContent(scope, card)) {
      askableCount += 1;
    } else {
      orphanedCards.push(card);
    }
  }
  return orphanedCards;
}

/**
 * Returns `progress` without the due cards whose target has left the course, so that a review is
 * offered only if it has items. The result is for display and must not be saved.
 */
export function omitOrphanedCards(
  course: Course,
  progress: LearnerProgress,
  now: Timestamp
): LearnerProgress {
  const scopeChapterId = getHighestOpenChapterId(progress, course.chapters);
  const scope = { course, progress, scopeChapterId, random: () => 0 };
  const orphanedCards = listOrphanedCards(scope, now);
  if (orphanedCards.length === 0) {
    return progress;
  }

  const cardsByChapter: Record<number, CardGroup> = { ...progress.cardsByChapter };
  for (const card of orphanedCards) {
    const groupKey = getCardGroupKey(progress, card);
    const entries = Object.entries(cardsByChapter[groupKey]);
    cardsByChapter[groupKey] = Object.fromEntries(entries.filter(([id]) => id !== card.id));
  }
  return { ...progress, cardsByChapter };
}
