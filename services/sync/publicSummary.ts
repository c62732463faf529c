import type { LearnerProgress, Timestamp } from "@/domain/progress";
import { getRewards } from "@/domain/rewards";

import type { PublicSummary } from "../api";

export function createPublicSummary(progress: LearnerProgress, now: Timestamp): PublicSummary {
  const { rank, streak } = getRewards(progress, now);
  return { rank, streakDays: streak.streakDays, streakExpiresAt: streak.streakExpiresAt };
}

export function areSummariesEqual(a: PublicSummary, b: PublicSummary): boolean {
  return (
    a.rank === b.rank && a.streakDays === b.streakDays && a.streakExpiresAt === b.streakExpiresAt
  );
}
