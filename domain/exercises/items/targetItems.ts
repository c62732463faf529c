import type { ChapterSummary, ExerciseSet } from "@/domain/course";
import type { AnswerMode } from "@/domain/progress";

import type { ExerciseItem, ExerciseSkill, SetTarget } from "../types";
import { createFormItem } from "./formItems";
import type { ItemContext } from "./itemContext";
import { createSentenceItem } from "./sentenceItems";
import { createWordItem } from "./wordItems";

const TARGET_FIELDS = { vocab: "wordIds", form: "formItemIds", syntax: "sentenceIds" } as const;

/** Returns the targets of `skill` in `sets`, which default to all sets of `chapter`. */
export function listTargets(
  chapter: ChapterSummary,
  skill: ExerciseSkill,
  sets: readonly ExerciseSet[] = chapter.sets
): SetTarget[] {
  return sets.flatMap((set) =>
    set[TARGET_FIELDS[skill]].map((id) => ({ id, chapterId: chapter.id, skill }))
  );
}

export function createTargetItem(
  context: ItemContext,
  { id, skill }: SetTarget,
  mode: AnswerMode
): ExerciseItem {
  switch (skill) {
    case "vocab":
      return createWordItem(context, context.course.getWord(id), mode);
    case "form":
      return createFormItem(context, context.course.getFormItem(id), mode);
    case "syntax":
      return createSentenceItem(context, context.course.getSentence(id), mode);
  }
}
