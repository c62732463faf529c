import type { Course, Word } from "@/domain/course";
import {
  type CardGroup,
  getCardGroupKey,
  getHighestOpenChapterId,
  type LearnerProgress,
  listCards,
  type Timestamp,
} from "@/domain/progress";
import { isCardDue, listDueCards } from "@/domain/scheduling";

import { getWordCardTarget } from "../cards";
import { createCardItems, pickCardContent } from "../items/cardItems";
import { createItemContext } from "../items/itemContext";
import { getItemCounts, SESSION_ITEM_COUNT, SKILLS } from "../mix";
import type { ExerciseItem, ExerciseSession, SessionContext } from "../types";
import { createIntroductions } from "./introductions";
import { createSession } from "./session";

export function buildReviewSession(sessionContext: SessionContext): ExerciseSession {
  const context = createItemContext(sessionContext);
  const dueCards = listDueCards(context.progress, context.now);
  const counts = getItemCounts(context.progress);
  const itemsByCardId = new Map<string, ExerciseItem>();
  const addItems = (cards: typeof dueCards, count: number): void => {
    createCardItems(context, cards, count).forEach((item) => itemsByCardId.set(item.card.id, item));
  };
  for (const skill of SKILLS) {
    const skillCards = dueCards.filter((card) => card.skill === skill);
    addItems(skillCards, counts[skill]);
  }
  const remainingCards = dueCards.filter(({ id }) => !itemsByCardId.has(id));
  addItems(remainingCards, SESSION_ITEM_COUNT - itemsByCardId.size);

  const cards = dueCards.filter(({ id }) => itemsByCardId.has(id));
  const items = cards.flatMap(({ id }) => itemsByCardId.get(id) ?? []);
  // A chapter can be mastered before all its words were asked; their cards are still unanswered.
  const isNew = (word: Word): boolean =>
    cards.some(
      (card) =>
        card.id === getWordCardTarget(word).id && card.repetitions === 0 && card.lapses === 0
    );
  return {
    ...createSession(context, "review", items),
    introductions: createIntroductions(context, items, isNew),
  };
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
    (card) => isCardDue(card, now) && !pickCardContent(scope, card)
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
