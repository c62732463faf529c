import { getHighestOpenChapterId } from "./mastery";
import { listRecords } from "./records";
import type { ChapterOutline, LearnerProgress, Timestamp } from "./types";

/** One side of the choice between cloud and local progress. */
export type ProgressSummary = Readonly<{
  highestOpenChapterId: number;
  totalXp: number;
  /** Null when no item was answered and no session was finished. */
  lastActiveAt: Timestamp | null;
}>;

export function summarizeProgress(
  progress: LearnerProgress,
  chapters: readonly ChapterOutline[]
): ProgressSummary {
  const { cards, logs } = listRecords(progress);
  const lastActiveAt = Math.max(
    cards.reduce((latest, card) => Math.max(latest, card.updatedAt), 0),
    logs.reduce((latest, log) => Math.max(latest, log.completedAt), 0)
  );
  return {
    highestOpenChapterId: getHighestOpenChapterId(progress, chapters),
    totalXp: logs.reduce((sum, log) => sum + log.xp, 0),
    lastActiveAt: lastActiveAt === 0 ? null : lastActiveAt,
  };
}
