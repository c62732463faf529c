import type { ChapterSummary } from "@/domain/course";
import { getTargetScore } from "@/domain/progress";

import { createPrincipalPartItem } from "../items/formItems";
import { createItemContext, type ItemContext } from "../items/itemContext";
import { createTargetItem, listTargets } from "../items/targetItems";
import { getItemCounts, SESSION_ITEM_COUNT, SKILLS } from "../mix";
import { listDrillableParts } from "../principalParts";
import { pickMany, pickOne, shuffleValues } from "../random";
import type { ExerciseItem, ExerciseSession, ExerciseSkill, SessionContext } from "../types";
import { createSession } from "./session";

/** Each item takes the lowest score out of this many random targets. */
const CANDIDATES_PER_ITEM = 2;

/** The number of random words searched for unpredictable principal parts. */
const PARTS_CANDIDATE_COUNT = 4;

function drawItems(
  context: ItemContext,
  chapters: readonly ChapterSummary[],
  skill: ExerciseSkill,
  count: number
): ExerciseItem[] {
  const { progress, random } = context;
  const targets = chapters.flatMap((chapter) => listTargets(chapter, skill));
  return pickMany(targets, count * CANDIDATES_PER_ITEM, random)
    .map((target) => ({ target, score: getTargetScore(progress, target.chapterId, target.id) }))
    .sort((left, right) => left.score - right.score)
    .slice(0, count)
    .map(({ target, score }) =>
      createTargetItem(context, target, score === 0 ? "recognition" : "production")
    );
}

/** Class tests ask for principal parts, which no set has as a target. Returns at most one item. */
function drawPartsItems(context: ItemContext, chapters: readonly ChapterSummary[]): ExerciseItem[] {
  const { course, scopeChapterId, random } = context;
  const targets = chapters.flatMap((chapter) => listTargets(chapter, "vocab"));
  for (const target of pickMany(targets, PARTS_CANDIDATE_COUNT, random)) {
    const word = course.getWord(target.id);
    const parts = listDrillableParts(course, word, scopeChapterId);
    if (parts.length > 0) {
      return [createPrincipalPartItem(context, word, pickOne(parts, random))];
    }
  }
  return [];
}

/** Draws from those of `chapterIds` that are reached, whether their cards are due or not. */
export function buildPracticeSession(
  sessionContext: SessionContext,
  chapterIds: readonly number[]
): ExerciseSession {
  const context = createItemContext(sessionContext);
  const { course, progress, scopeChapterId, random } = context;
  const reachedChapters = course.chapters.filter(
    ({ id, sets }) => id <= scopeChapterId && sets.length > 0 && chapterIds.includes(id)
  );
  const chapters = pickMany(reachedChapters, SESSION_ITEM_COUNT, random);
  const isSyntax = chapters.every((chapter) => chapter.isSyntax);
  const partsItems = drawPartsItems(context, chapters);
  const mixCounts = getItemCounts(progress, isSyntax);
  const counts = { ...mixCounts, form: mixCounts.form - partsItems.length };
  const items = SKILLS.flatMap((skill) => drawItems(context, chapters, skill, counts[skill]));
  return createSession(context, "practice", shuffleValues([...items, ...partsItems], random));
}
