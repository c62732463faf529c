import type { ChapterSummary, Course } from "@/domain/course";
import type { CardTarget } from "@/domain/progress";

import {
  getCardClass,
  getFormCardTarget,
  getPartsCardTarget,
  getUnitCardTarget,
  getWordCardTarget,
} from "./cards";
import { getForm } from "./forms";
import { canIntroduceParts, listDrillableParts } from "./principalParts";

/**
 * Returns the cards of the chapter's words, forms and sentences, and of the principal parts that it
 * introduces, which can belong to earlier words. A card can occur more than once.
 */
export function listChapterCardTargets(course: Course, { id }: ChapterSummary): CardTarget[] {
  const { formItems, sentences } = course.getChapterBody(id);
  const formTargets = formItems.map(({ wordId, tags }) => {
    const word = course.getWord(wordId);
    return getFormCardTarget(getCardClass(word, getForm(word, tags)), tags, id);
  });
  const partsTargets = course
    .getReachedWords(id)
    .filter((word) => canIntroduceParts(course, word, id))
    .filter((word) => listDrillableParts(course, word, id).length > 0)
    .map(getPartsCardTarget);
  return [
    ...course.getChapterWords(id).map(getWordCardTarget),
    ...formTargets,
    ...sentences.map(({ grammarUnitId }) => getUnitCardTarget(grammarUnitId, id)),
    ...partsTargets,
  ];
}
