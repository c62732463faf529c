import type { Course } from "@/domain/course";
import type { AnsweredItem, ExerciseSkill } from "@/domain/exercises";
import {
  getChapterMasteryPct,
  isChapterMastered,
  type LearnerProgress,
  mergeChanges,
  type ProgressChanges,
  type SessionLog,
} from "@/domain/progress";
import { getRewards, type Rank } from "@/domain/rewards";

export type SessionSummary = {
  log: SessionLog;
  earnedBones: number;
  streakDays: number;
  flashBest: number;
  mistakes: AnsweredItem[];
  weakestSkill?: ExerciseSkill;
  /** Absent for a session that cannot change mastery. */
  mastery?: { chapterId: number; initialPct: number; finalPct: number; isMastered: boolean };
  // The remaining fields describe what this session changed.
  newRank?: Rank;
  newStreakDays?: number;
  hasMasteredChapter: boolean;
  hasCompletedCourse: boolean;
  isFlashRecord: boolean;
};

type FinishedSession = {
  /** The progress when the session started. */
  initialProgress: LearnerProgress;
  /** The progress after the last answer, without `changes`. */
  progress: LearnerProgress;
  /** The changes that finish the session, including its log. */
  changes: ProgressChanges;
  answeredItems: readonly AnsweredItem[];
};

export function createSessionSummary(
  course: Course,
  { initialProgress, progress, changes, answeredItems }: FinishedSession
): SessionSummary {
  const [log] = changes.logs;
  const finalProgress = mergeChanges(progress, changes);
  const previous = getRewards(progress, log.completedAt);
  const { bones, rank, streak, flashBest } = getRewards(finalProgress, log.completedAt);
  const mistakes = answeredItems.filter((answeredItem) => !answeredItem.isCorrect);
  const chapter =
    log.chapterId === null || log.kind === "reading" ? undefined : course.getChapter(log.chapterId);
  const isMastered = chapter !== undefined && isChapterMastered(finalProgress, chapter);
  const hasMasteredChapter = isMastered && !isChapterMastered(initialProgress, chapter);

  return {
    log,
    earnedBones: bones - previous.bones,
    streakDays: streak.streakDays,
    flashBest,
    mistakes,
    weakestSkill: findWeakestSkill(mistakes),
    mastery: chapter && {
      chapterId: chapter.id,
      initialPct: getChapterMasteryPct(initialProgress, chapter),
      finalPct: getChapterMasteryPct(finalProgress, chapter),
      isMastered,
    },
    newRank: rank === previous.rank ? undefined : rank,
    newStreakDays:
      streak.isGoalMetToday && !previous.streak.isGoalMetToday ? streak.streakDays : undefined,
    hasMasteredChapter,
    hasCompletedCourse: hasMasteredChapter && chapter.id === course.chapters.length,
    isFlashRecord: flashBest > previous.flashBest,
  };
}

function findWeakestSkill(mistakes: AnsweredItem[]): ExerciseSkill | undefined {
  const skills = mistakes.map(({ item }) => item.skill);
  const countMistakes = (skill: ExerciseSkill): number =>
    skills.filter((other) => other === skill).length;
  return [...skills].sort((first, second) => countMistakes(second) - countMistakes(first))[0];
}
