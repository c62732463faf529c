import { createEmptyProgress, getChapterProgress, mergeChanges } from "@/domain/progress";
import { createReviewCard } from "@/domain/scheduling";
import { course } from "@/services/course";

import { createRandom } from "..";

/** A Monday. */
export const NOW = new Date(2027, 0, 4, 10).getTime();

export function editChapter(progress, chapterId, fields) {
  return mergeChanges(progress, {
    chapters: [{ ...getChapterProgress(progress, chapterId), ...fields }],
  });
}

/** Returns progress without cards or scores in which `chapterId` is the highest open chapter. */
export function createProgressAt(chapterId, language = "en") {
  const progress = createEmptyProgress(language);
  return chapterId === 1
    ? progress
    : editChapter(progress, chapterId - 1, { mastered: true, bossPassed: true });
}

export function setScores(progress, chapterId, targetIds, score) {
  const targetScores = Object.fromEntries(targetIds.map((id) => [id, score]));
  return editChapter(progress, chapterId, { targetScores });
}

export function createRecentAnswers(skill, correctCount, answerCount) {
  return Array.from({ length: answerCount }, (_, index) => ({
    skill,
    correct: index < correctCount,
  }));
}

/** Returns a card that has advanced once and is due. */
export function createCard(id, skill, fields = {}) {
  const target = { id, targetId: id.slice(id.indexOf(":") + 1), skill, chapterId: 1 };
  return { ...createReviewCard(target, NOW), repetitions: 1, intervalDays: 1, ...fields };
}

export function createContext(progress, { seed = 1, ...fields } = {}) {
  const random = createRandom(seed);
  return { course, progress, now: NOW, random, canListen: true, hasClip: () => true, ...fields };
}

export function countSkills({ items }) {
  return ["vocab", "form", "syntax"].map(
    (skill) => items.filter((item) => item.skill === skill).length
  );
}

export const SEEDS = Array.from({ length: 30 }, (_, index) => index);
