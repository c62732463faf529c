import type { Word } from "@/domain/course";
import { listDueCards } from "@/domain/scheduling";

import { getWordCardTarget } from "../cards";
import { createCardItems } from "../items/cardItems";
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
