import { differenceInCalendarDays, getHours, subDays } from "date-fns";

import type { ChapterSummary } from "@/domain/course";
import {
  isChapterMastered,
  type LearnerProgress,
  listLogs,
  type SessionLog,
  type Timestamp,
  toLocalDate,
} from "@/domain/progress";
import type { Rewards } from "@/domain/rewards";
import { countDueCards, getReviewTarget } from "@/domain/scheduling";

import type { PathContext } from "./context";

type PathState = { progress: LearnerProgress; rewards: Rewards; highestOpenChapterId: number };

function getChapterStatus(
  progress: LearnerProgress,
  chapter: ChapterSummary
): PathContext["chapterStatus"] {
  if (!chapter.isComplete) {
    return "unwritten";
  }
  // Only the last chapter stays the highest open one after it is mastered.
  if (isChapterMastered(progress, chapter)) {
    return "courseComplete";
  }
  return chapter.isBoss ? "boss" : "regular";
}

function isTextUnread(chapter: ChapterSummary, logs: SessionLog[]): boolean {
  return (
    chapter.hasText && !logs.some((log) => log.kind === "reading" && log.chapterId === chapter.id)
  );
}

function isReviewTargetMet(progress: LearnerProgress, now: Timestamp): boolean {
  const target = getReviewTarget(progress, now);
  return target !== null && target.reviewedCount >= target.targetCount;
}

export function createPathContext(
  { progress, rewards, highestOpenChapterId }: PathState,
  chapters: ChapterSummary[],
  now: Timestamp
): PathContext {
  const { streak, todayXp } = rewards;
  const logs = listLogs(progress);
  const lastSessionAt = logs.reduce((latest, log) => Math.max(latest, log.completedAt), 0);
  // Only the latest mastered text is suggested: its words are known, and a skipped one is dropped.
  const previousChapter = chapters.find((chapter) => chapter.id === highestOpenChapterId - 1);

  return {
    kind: "path",
    chapterId: highestOpenChapterId,
    chapterStatus: getChapterStatus(progress, chapters[highestOpenChapterId - 1]),
    hour: getHours(now),
    todayXp,
    remainingXp: streak.isGoalMetToday
      ? 0
      : Math.max(1, progress.settings.dailyGoalXp.value - todayXp),
    streakDays: streak.streakDays,
    wasFreezeUsedYesterday: streak.freezeDates.includes(toLocalDate(subDays(now, 1).getTime())),
    daysSinceLastSession: logs.length > 0 ? differenceInCalendarDays(now, lastSessionAt) : null,
    dueCount: isReviewTargetMet(progress, now) ? 0 : countDueCards(progress, now),
    unreadTextChapterId:
      previousChapter && isTextUnread(previousChapter, logs) ? previousChapter.id : null,
  };
}
