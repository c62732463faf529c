import type { ChapterSummary, ExerciseSet, Word } from "@/domain/course";
import { getSetMasteryPct, getTargetScore, listCards, type ReviewCard } from "@/domain/progress";

import { createCardItems } from "../items/cardItems";
import { createItemContext, type ItemContext } from "../items/itemContext";
import { createTargetItem, listTargets } from "../items/targetItems";
import { getItemCounts, SKILLS } from "../mix";
import { shuffleValues } from "../random";
import type {
  ExerciseItem,
  ExerciseSession,
  ExerciseSkill,
  SessionContext,
  SetTarget,
} from "../types";
import { createIntroductions } from "./introductions";
import { createSession, getPlayableChapter } from "./session";

/** A point that a target can still earn. `score` is the target's score before that point. */
type OpenPoint = Readonly<{ target: SetTarget; score: number }>;

type RankedItem = Readonly<{ item: ExerciseItem; score: number }>;

const FINISHED_SCORE = 2;
const WEAK_CARD_COUNT = 30;

/** Lists all first points, then the second points, those of already started targets first. */
function listOpenPoints({ progress, random }: ItemContext, targets: SetTarget[]): OpenPoint[] {
  const filterByScore = (score: number): SetTarget[] =>
    targets.filter(({ chapterId, id }) => getTargetScore(progress, chapterId, id) === score);
  const newTargets = filterByScore(0);
  const startedTargets = shuffleValues(filterByScore(1), random);
  return [
    ...newTargets.map((target) => ({ target, score: 0 })),
    ...[...startedTargets, ...newTargets].map((target) => ({ target, score: 1 })),
  ];
}

/** A short interval and a low easiness rank first. The jitter varies the cards between lessons. */
function listWeakCards({ progress, random }: ItemContext, skill: ExerciseSkill): ReviewCard[] {
  const cards = listCards(progress).filter((card) => card.skill === skill);
  const strengths = cards.map(
    (card) => (1 + card.intervalDays + card.repetitions) * card.easiness * (1 + random())
  );
  // A typed array sorts natively, which is far cheaper than a comparator over thousands of cards.
  const maxStrength = new Float64Array(strengths).sort()[WEAK_CARD_COUNT - 1] ?? Infinity;
  return cards
    .map((card, index) => ({ card, strength: strengths[index] }))
    .filter(({ strength }) => strength <= maxStrength)
    .sort((left, right) => left.strength - right.strength)
    .map(({ card }) => card);
}

/** Fills up with weak cards, and with `targets` again if even those run out. */
function createFillerItems(
  context: ItemContext,
  targets: SetTarget[],
  scoringItems: readonly ExerciseItem[],
  count: number
): ExerciseItem[] {
  if (count === 0) {
    return [];
  }
  const usedCardIds = scoringItems.map(({ card }) => card.id);
  const cards = listWeakCards(context, targets[0].skill).filter(
    ({ id }) => !usedCardIds.includes(id)
  );
  const items = createCardItems(context, cards, count);
  while (items.length < count) {
    items.push(createTargetItem(context, targets[items.length % targets.length], "production"));
  }
  return items;
}

function createSkillItems(
  context: ItemContext,
  chapter: ChapterSummary,
  set: ExerciseSet,
  skill: ExerciseSkill,
  count: number
): RankedItem[] {
  const targets = listTargets(chapter, skill, [set]);
  const otherStartedSets = chapter.sets.filter(
    (other) => other !== set && getSetMasteryPct(context.progress, chapter.id, other) > 0
  );
  const points = [
    ...listOpenPoints(context, targets),
    ...listOpenPoints(context, listTargets(chapter, skill, otherStartedSets)),
  ].slice(0, count);
  const rankedItems = shuffleValues(points, context.random).map(({ target, score }) => ({
    item: createTargetItem(context, target, score === 0 ? "recognition" : "production"),
    score,
  }));
  const scoringItems = rankedItems.map(({ item }) => item);
  const fillerItems = createFillerItems(context, targets, scoringItems, count - points.length);
  return [...rankedItems, ...fillerItems.map((item) => ({ item, score: FINISHED_SCORE }))];
}

export function buildLessonSession(
  sessionContext: SessionContext,
  chapterId: number,
  setId: string
): ExerciseSession {
  const context = createItemContext(sessionContext);
  const chapter = getPlayableChapter(context, chapterId);
  const set = chapter.sets.find(({ id }) => id === setId);
  if (!set) {
    throw new Error(`Chapter ${chapterId} has no set with id ${setId}`);
  }

  const counts = getItemCounts(context.progress, chapter.isSyntax);
  const rankedItems = SKILLS.flatMap((skill) =>
    createSkillItems(context, chapter, set, skill, counts[skill])
  );
  // New material runs from words over forms to sentences; the rest is interleaved.
  const newItems = rankedItems.filter(({ score }) => score === 0);
  const otherItems = rankedItems.filter(({ score }) => score > 0);
  const items = [...newItems, ...shuffleValues(otherItems, context.random)]
    .sort((left, right) => left.score - right.score)
    .map(({ item }) => item);
  const isNew = (word: Word): boolean =>
    word.chapterId === chapterId && getTargetScore(context.progress, chapterId, word.id) === 0;
  return {
    ...createSession(context, "lesson", items),
    chapterId,
    introductions: createIntroductions(context, items, isNew),
  };
}
