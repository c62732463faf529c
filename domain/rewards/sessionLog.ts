import { toLocalDate } from "@/domain/progress";
import type { LearnerProgress, SessionKind, SessionLog, Timestamp } from "@/domain/progress";

type SessionResult = Pick<
  SessionLog,
  "id" | "kind" | "chapterId" | "correct" | "total" | "startedAt"
> &
  Readonly<{ usedHelp: boolean }>;

const FIXED_SESSION_XP: Record<Exclude<SessionKind, "flash">, number> = {
  lesson: 10,
  review: 10,
  practice: 10,
  chapterTest: 10,
  boss: 20,
  reading: 5,
};

export function getSessionXp(kind: SessionKind, correctCount: number): number {
  return kind === "flash" ? correctCount : FIXED_SESSION_XP[kind];
}

/** Creates the log of a session that finishes at `now`. */
export function createSessionLog(
  progress: LearnerProgress,
  { id, kind, chapterId, correct, total, startedAt, usedHelp }: SessionResult,
  now: Timestamp
): SessionLog {
  return {
    id,
    kind,
    chapterId,
    correct,
    total,
    xp: getSessionXp(kind, correct),
    startedAt,
    completedAt: now,
    localDate: toLocalDate(now),
    dailyGoalXp: progress.settings.dailyGoalXp.value,
    isPerfect: total > 0 && correct === total && !usedHelp,
  };
}
