import type { Course } from "@/domain/course";
import { memoize } from "@/domain/latin/memoize";
import {
  type CardGroup,
  getCardGroupKey,
  getHighestOpenChapterId,
  type LearnerProgress,
  listCards,
  type ReviewCard,
  type Timestamp,
} from "@/domain/progress";
import { isCardDue } from "@/domain/scheduling";

import { type CardScope, pickCardContent } from "./items/cardItems";

/** By card id, a chapter in which the card can be asked. It can then be asked in all later ones. */
const getVerifiedChapterIds = memoize<Course, Map<string, number>>(() => new Map());

function canAskCard(scope: CardScope, card: ReviewCard): boolean {
  const verifiedChapterIds = getVerifiedChapterIds(scope.course);
  if ((verifiedChapterIds.get(card.id) ?? Infinity) <= scope.scopeChapterId) {
    return true;
  }
  if (!pickCardContent(scope, card)) {
    return false;
  }
  verifiedChapterIds.set(card.id, scope.scopeChapterId);
  return true;
}

/**
 * Returns `progress` without the due cards that no review can ask, so that due counts agree with
 * `buildReviewSession`. The result is for display and must not be saved.
 */
export function omitOrphanedCards(
  course: Course,
  progress: LearnerProgress,
  now: Timestamp
): LearnerProgress {
  const scopeChapterId = getHighestOpenChapterId(progress, course.chapters);
  const scope = { course, progress, scopeChapterId, random: () => 0 };
  const orphanedCards = listCards(progress).filter(
    (card) => isCardDue(card, now) && !canAskCard(scope, card)
  );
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
