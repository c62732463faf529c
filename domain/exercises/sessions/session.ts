import type { ChapterSummary } from "@/domain/course";

import type { ItemContext } from "../items/itemContext";
import type { ExerciseItem, ExerciseSession, ExerciseSessionKind, SessionContext } from "../types";

export function createSession(
  { now }: SessionContext,
  kind: ExerciseSessionKind,
  items: readonly ExerciseItem[]
): ExerciseSession {
  return { kind, chapterId: null, startedAt: now, allowsHelp: true, items, introductions: [] };
}

/** Throws if the chapter is unknown, locked or incomplete. */
export function getPlayableChapter(
  { course, scopeChapterId }: ItemContext,
  chapterId: number
): ChapterSummary {
  const chapter = course.getChapter(chapterId);
  if (chapterId > scopeChapterId) {
    throw new Error(`Chapter ${chapterId} is locked: the highest open one is ${scopeChapterId}`);
  }
  if (!chapter.isComplete) {
    throw new Error(`Chapter ${chapterId} is incomplete`);
  }
  return chapter;
}
