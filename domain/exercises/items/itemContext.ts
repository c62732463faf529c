import type { Language, Word } from "@/domain/course";
import { getHighestOpenChapterId, getTargetScore } from "@/domain/progress";

import type { SessionContext } from "../types";

export type ItemContext = SessionContext &
  Readonly<{
    language: Language;
    /** The highest open chapter. */
    scopeChapterId: number;
  }>;

export function createItemContext(context: SessionContext): ItemContext {
  return {
    ...context,
    language: context.progress.settings.language.value,
    scopeChapterId: getHighestOpenChapterId(context.progress, context.course.chapters),
  };
}

/** True for a word of a mastered chapter, and for one of the open chapter that has scored. */
export function isWordFamiliar(
  { progress, scopeChapterId }: Pick<ItemContext, "progress" | "scopeChapterId">,
  word: Word
): boolean {
  return word.chapterId < scopeChapterId || getTargetScore(progress, word.chapterId, word.id) > 0;
}
