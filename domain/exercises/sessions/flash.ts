import type { ChapterSummary } from "@/domain/course";
import { getSetMasteryPct, isChapterMastered, type Timestamp } from "@/domain/progress";

import { createItemContext, type ItemContext } from "../items/itemContext";
import { createTargetItem, listTargets } from "../items/targetItems";
import { getItemCounts, SESSION_ITEM_COUNT, SKILLS } from "../mix";
import { pickMany, shuffleValues } from "../random";
import type { ExerciseSession, Random, SessionContext, SetTarget } from "../types";
import { createSession } from "./session";

export const FLASH_DURATION_MS = 60_000;

/** Follows the clock, so time in the background counts. */
export function getFlashRemainingMs(startedAt: Timestamp, now: Timestamp): number {
  return Math.min(FLASH_DURATION_MS, Math.max(0, startedAt + FLASH_DURATION_MS - now));
}

/** Returns the reached chapters, the open one reduced to the sets that the learner has met. */
function listStudiedChapters({ course, progress, scopeChapterId }: ItemContext): ChapterSummary[] {
  const openChapter = course.getChapter(scopeChapterId);
  const sets = openChapter.sets.filter(
    (set, index) =>
      isChapterMastered(progress, openChapter) ||
      getSetMasteryPct(progress, scopeChapterId, set) > 0 ||
      (scopeChapterId === 1 && index === 0)
  );
  return [...course.chapters.slice(0, scopeChapterId - 1), { ...openChapter, sets }].filter(
    (chapter) => chapter.sets.length > 0
  );
}

/** Prefers targets outside `usedIds`, and repeats targets only when there are too few. */
function pickTargets(
  targets: readonly SetTarget[],
  usedIds: ReadonlySet<string | undefined>,
  count: number,
  random: Random
): SetTarget[] {
  const unusedTargets = targets.filter(({ id }) => !usedIds.has(id));
  const usedTargets = targets.filter(({ id }) => usedIds.has(id));
  const picked = [unusedTargets, usedTargets].flatMap((group) => pickMany(group, count, random));
  return Array.from({ length: count }, (_, index) => picked[index % picked.length]);
}

/** Appends `SESSION_ITEM_COUNT` items that take a single tap. None needs sound, which can be muted. */
export function extendFlashSession(
  sessionContext: SessionContext,
  session: ExerciseSession
): ExerciseSession {
  const context = createItemContext({ ...sessionContext, canListen: false });
  const { random } = context;
  const chapters = pickMany(listStudiedChapters(context), SESSION_ITEM_COUNT, random);
  const counts = getItemCounts(context.progress);
  const usedIds = new Set(session.items.map(({ target }) => target?.id));
  const items = SKILLS.flatMap((skill) => {
    const targets = chapters.flatMap((chapter) => listTargets(chapter, skill));
    return pickTargets(targets, usedIds, counts[skill], random);
  }).map((target) => createTargetItem(context, target, "recognition"));
  return { ...session, items: [...session.items, ...shuffleValues(items, random)] };
}

export function buildFlashSession(context: SessionContext): ExerciseSession {
  return extendFlashSession(context, createSession(context, "flash", []));
}
