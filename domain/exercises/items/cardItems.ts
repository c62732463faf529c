import type { Word } from "@/domain/course";
import type { Tag } from "@/domain/latin";
import type { AnswerMode, ReviewCard } from "@/domain/progress";

import { parseCardId } from "../cards";
import { listDrillableParts, type PrincipalPart } from "../principalParts";
import { pickOne } from "../random";
import type { ExerciseItem } from "../types";
import { isTypicalOfClass, pickClassForm } from "./classWords";
import { createFormItem, createPrincipalPartItem, type FormCell } from "./formItems";
import { isWordFamiliar, type ItemContext } from "./itemContext";
import { createSentenceItem } from "./sentenceItems";
import { listTargets } from "./targetItems";
import { createWordItem } from "./wordItems";

export type CardScope = Pick<ItemContext, "course" | "progress" | "scopeChapterId" | "random">;

/** The course content on which a card is asked. */
type CardContent =
  | { kind: "word"; word: Word }
  | { kind: "parts"; word: Word; part: PrincipalPart }
  | { kind: "form"; cell: FormCell }
  | { kind: "unit"; sentenceId: string };

/** Applies once a card has advanced. A new or lapsed card is always asked by recognition. */
const PRODUCTION_PROBABILITY = 0.7;

function pickClassWord(
  scope: CardScope,
  { missedWordId }: ReviewCard,
  cardClass: string,
  tags: readonly Tag[]
): Word | undefined {
  const pickWord = (isEligible: (word: Word) => boolean): Word | undefined =>
    pickClassForm(scope, cardClass, tags, isEligible)?.word;
  return (
    (missedWordId === null ? undefined : pickWord((word) => word.id === missedWordId)) ??
    pickWord((word) => isWordFamiliar(scope, word) && isTypicalOfClass(word, tags)) ??
    pickWord(() => true)
  );
}

/** Returns undefined if the card's target is no longer in the course or not reached. */
export function pickCardContent(scope: CardScope, card: ReviewCard): CardContent | undefined {
  const { course, scopeChapterId, random } = scope;
  const parsed = parseCardId(card.id);
  if (!parsed) {
    return undefined;
  }

  if (parsed.kind === "form") {
    const { cardClass, tags } = parsed;
    const word = pickClassWord(scope, card, cardClass, tags);
    return word && { kind: "form", cell: { chapterId: card.chapterId, wordId: word.id, tags } };
  }
  if (parsed.kind === "unit") {
    const chapter = course.chapters.find(({ grammarUnitIds }) =>
      grammarUnitIds.includes(parsed.grammarUnitId)
    );
    if (!chapter || chapter.isBoss || chapter.id > scopeChapterId) {
      return undefined;
    }
    return { kind: "unit", sentenceId: pickOne(listTargets(chapter, "syntax"), random).id };
  }
  const word = course.findWord(parsed.wordId);
  if (!word || word.chapterId > scopeChapterId) {
    return undefined;
  }
  if (parsed.kind === "word") {
    return { kind: "word", word };
  }
  const parts = listDrillableParts(course, word, scopeChapterId);
  return parts.length > 0 ? { kind: "parts", word, part: pickOne(parts, random) } : undefined;
}

function createContentItem(
  context: ItemContext,
  content: CardContent,
  mode: AnswerMode
): ExerciseItem {
  switch (content.kind) {
    case "word":
      return createWordItem(context, content.word, mode);
    case "parts":
      return createPrincipalPartItem(context, content.word, content.part);
    case "form":
      return createFormItem(context, content.cell, mode);
    case "unit":
      return createSentenceItem(context, context.course.getSentence(content.sentenceId), mode);
  }
}

/** Creates items for the first `count` of `cards` that can be asked. */
export function createCardItems(
  context: ItemContext,
  cards: readonly ReviewCard[],
  count: number
): ExerciseItem[] {
  const items: ExerciseItem[] = [];
  for (const card of cards) {
    if (items.length >= count) {
      break;
    }
    const content = pickCardContent(context, card);
    if (!content) {
      continue;
    }
    const isProduction = card.repetitions > 0 && context.random() < PRODUCTION_PROBABILITY;
    items.push(createContentItem(context, content, isProduction ? "production" : "recognition"));
  }
  return items;
}
