import type { ChapterSummary } from "@/domain/course";
import type { AnswerMode } from "@/domain/progress";

import { createItemContext, type ItemContext } from "../items/itemContext";
import { createTargetItem, listTargets } from "../items/targetItems";
import { getEvenItemCounts, type ItemCounts, SKILLS } from "../mix";
import { pickMany, shuffleValues } from "../random";
import type { ExerciseItem, ExerciseSession, SessionContext } from "../types";
import { createSession, getPlayableChapter } from "./session";

const BOSS_ITEM_COUNTS: ItemCounts = { vocab: 6, form: 6, syntax: 3 };

function removeHelp(item: ExerciseItem): ExerciseItem {
  if (item.type !== "chooseForm" && item.type !== "typeForm") {
    return { ...item, hint: null };
  }
  const task = item.task.kind === "agreement" ? { ...item.task, nounMeaning: null } : item.task;
  return { ...item, hint: null, meaning: null, task };
}

/** The items of each skill take `modes` in turn. */
function drawItems(
  context: ItemContext,
  chapters: readonly ChapterSummary[],
  counts: ItemCounts,
  modes: readonly AnswerMode[]
): ExerciseItem[] {
  const items = SKILLS.flatMap((skill) => {
    const targets = chapters.flatMap((chapter) => listTargets(chapter, skill));
    return pickMany(targets, counts[skill], context.random).map((target, index) =>
      createTargetItem(context, target, modes[index % modes.length])
    );
  });
  return shuffleValues(items, context.random).map(removeHelp);
}

export function buildBossSession(
  sessionContext: SessionContext,
  chapterId: number
): ExerciseSession {
  const context = createItemContext(sessionContext);
  if (!getPlayableChapter(context, chapterId).isBoss) {
    throw new Error(`Chapter ${chapterId} is not a boss chapter`);
  }
  const { course } = context;
  const chapters = course.getSectionOfChapter(chapterId).chapterIds.map(course.getChapter);
  const items = drawItems(context, chapters, BOSS_ITEM_COUNTS, ["production", "recognition"]);
  return { ...createSession(context, "boss", items), chapterId, allowsHelp: false };
}

export function buildChapterTestSession(
  sessionContext: SessionContext,
  chapterId: number
): ExerciseSession {
  const context = createItemContext(sessionContext);
  const chapter = getPlayableChapter(context, chapterId);
  if (chapter.isBoss) {
    throw new Error(`Boss chapter ${chapterId} has no chapter test`);
  }
  const items = drawItems(context, [chapter], getEvenItemCounts(chapter.isSyntax), ["production"]);
  return { ...createSession(context, "chapterTest", items), chapterId, allowsHelp: false };
}
