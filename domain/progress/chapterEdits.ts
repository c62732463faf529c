import { combineChanges, createChanges } from "./changes";
import { getTargetScore, isChapterMastered, meetsMasteryRule } from "./mastery";
import { getChapterProgress } from "./records";
import type {
  ChapterOutline,
  ChapterProgress,
  LearnerProgress,
  ProgressChanges,
  Timestamp,
} from "./types";

export const BOSS_ITEM_COUNT = 15;
export const BOSS_PASS_COUNT = 12;
const CHAPTER_TEST_PASS_COUNT = 8;

/** Choosing, listening and identifying are recognition; typing and building are production. */
export type AnswerMode = "recognition" | "production";

function createChapterChanges(record: ChapterProgress, now: Timestamp): ProgressChanges {
  const updatedAt = Math.max(now, record.updatedAt + 1);
  return createChanges({ chapters: [{ ...record, updatedAt }] });
}

/** Applies `edit` to the chapter's record and sets `mastered` if the result masters the chapter. */
function editChapter(
  progress: LearnerProgress,
  chapter: ChapterOutline,
  edit: Partial<ChapterProgress>,
  now: Timestamp
): ProgressChanges {
  const record = { ...getChapterProgress(progress, chapter.id), ...edit };
  return createChapterChanges({ ...record, mastered: meetsMasteryRule(record, chapter) }, now);
}

/** Scores a correct answer given without help. The second and last point needs production. */
export function scoreTarget(
  progress: LearnerProgress,
  chapter: ChapterOutline,
  targetId: string,
  mode: AnswerMode,
  now: Timestamp
): ProgressChanges {
  const previousScore = getTargetScore(progress, chapter.id, targetId);
  const score = previousScore > 0 && mode === "production" ? 2 : 1;
  if (score <= previousScore) {
    return createChanges();
  }

  const { targetScores } = getChapterProgress(progress, chapter.id);
  return editChapter(
    progress,
    chapter,
    { targetScores: { ...targetScores, [targetId]: score } },
    now
  );
}

export function isBossPassed(correctCount: number): boolean {
  return correctCount >= BOSS_PASS_COUNT;
}

export function isChapterTestPassed(correctCount: number): boolean {
  return correctCount >= CHAPTER_TEST_PASS_COUNT;
}

export function recordBossResult(
  progress: LearnerProgress,
  chapter: ChapterOutline,
  correctCount: number,
  now: Timestamp
): ProgressChanges {
  if (!isBossPassed(correctCount)) {
    return createChanges();
  }
  return editChapter(progress, chapter, { bossPassed: true }, now);
}

export function recordChapterTestResult(
  progress: LearnerProgress,
  chapter: ChapterOutline,
  correctCount: number,
  now: Timestamp
): ProgressChanges {
  if (!isChapterTestPassed(correctCount)) {
    return createChanges();
  }
  return editChapter(progress, chapter, { testPassed: true }, now);
}

export function markGrammarSeen(
  progress: LearnerProgress,
  chapterId: number,
  now: Timestamp
): ProgressChanges {
  const record = getChapterProgress(progress, chapterId);
  if (record.grammarSeen) {
    return createChanges();
  }
  return createChapterChanges({ ...record, grammarSeen: true }, now);
}

/** Sets `mastered` on chapters that reached the threshold only by a merge of two devices' scores. */
export function confirmMastery(
  progress: LearnerProgress,
  chapters: readonly ChapterOutline[],
  now: Timestamp
): ProgressChanges {
  const unconfirmedChapters = chapters.filter(
    (chapter) => isChapterMastered(progress, chapter) && !progress.chapters[chapter.id].mastered
  );
  return combineChanges(
    ...unconfirmedChapters.map((chapter) => editChapter(progress, chapter, {}, now))
  );
}
