import { getChapterProgress } from "./records";
import type {
  ChapterOutline,
  ChapterProgress,
  ChapterState,
  LearnerProgress,
  SetOutline,
  TargetScore,
} from "./types";

export const MASTERY_THRESHOLD_PCT = 80;
const MAX_TARGET_SCORE = 2;

export function listTargetIds(set: SetOutline): string[] {
  return [...set.wordIds, ...set.formItemIds, ...set.sentenceIds];
}

/** Returns points over possible points in percent, rounded down; 0 when `sets` have no target. */
function getScorePct({ targetScores }: ChapterProgress, sets: readonly SetOutline[]): number {
  const targetIds = sets.flatMap(listTargetIds);
  if (targetIds.length === 0) {
    return 0;
  }
  const points = targetIds.reduce((sum, targetId) => sum + (targetScores[targetId] ?? 0), 0);
  return Math.floor((100 * points) / (MAX_TARGET_SCORE * targetIds.length));
}

export function meetsMasteryRule(record: ChapterProgress, chapter: ChapterOutline): boolean {
  if (chapter.isBoss) {
    return record.bossPassed;
  }
  return (
    record.mastered ||
    record.testPassed ||
    getScorePct(record, chapter.sets) >= MASTERY_THRESHOLD_PCT
  );
}

export function isChapterMastered(progress: LearnerProgress, chapter: ChapterOutline): boolean {
  const record = progress.chapters[chapter.id];
  return record !== undefined && meetsMasteryRule(record, chapter);
}

export function getTargetScore(
  progress: LearnerProgress,
  chapterId: number,
  targetId: string
): TargetScore {
  return progress.chapters[chapterId]?.targetScores[targetId] ?? 0;
}

export function getSetMasteryPct(
  progress: LearnerProgress,
  chapterId: number,
  set: SetOutline
): number {
  return getScorePct(getChapterProgress(progress, chapterId), [set]);
}

/** A mastered chapter has at least 80, and a passed boss, which has no sets, has 100. */
export function getChapterMasteryPct(progress: LearnerProgress, chapter: ChapterOutline): number {
  const scorePct = getScorePct(getChapterProgress(progress, chapter.id), chapter.sets);
  if (!isChapterMastered(progress, chapter)) {
    return scorePct;
  }
  return chapter.isBoss ? 100 : Math.max(scorePct, MASTERY_THRESHOLD_PCT);
}

/** Returns the first of the sets with the lowest mastery; undefined when `chapter` has no set. */
export function findWeakestSet<Outline extends SetOutline>(
  progress: LearnerProgress,
  chapter: { id: number; sets: readonly Outline[] }
): Outline | undefined {
  const masteryPcts = chapter.sets.map((set) => getSetMasteryPct(progress, chapter.id, set));
  return chapter.sets[masteryPcts.indexOf(Math.min(...masteryPcts))];
}

/** `chapters` is the whole course in order. Returns the last id once all of it is mastered. */
export function getHighestOpenChapterId(
  progress: LearnerProgress,
  chapters: readonly ChapterOutline[]
): number {
  let index = chapters.length - 1;
  while (index > 0 && !isChapterMastered(progress, chapters[index - 1])) {
    index--;
  }
  return chapters[index].id;
}

export function getChapterState(
  progress: LearnerProgress,
  chapter: ChapterOutline,
  highestOpenChapterId: number
): ChapterState {
  if (chapter.id > highestOpenChapterId) {
    return "locked";
  }
  if (chapter.id < highestOpenChapterId) {
    return "mastered";
  }
  return isChapterMastered(progress, chapter) ? "mastered" : "open";
}
