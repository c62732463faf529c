import { listLogs, toLocalDate } from "@/domain/progress";
import type { LearnerProgress, LocalDate, SessionLog, Timestamp } from "@/domain/progress";

import { getEarnedBones, listPurchaseAttempts } from "./bones";
import { getRank, type Rank } from "./ranks";
import { getSpentBones, replayStreak, type Streak } from "./streak";

export type Rewards = Readonly<{
  totalXp: number;
  todayXp: number;
  /** Bones earned less bones spent on freezes. */
  bones: number;
  rank: Rank;
  /** The most correct answers in one flash session. */
  flashBest: number;
  sessionCount: number;
  streak: Streak;
}>;

/** `goalXp` is the lowest daily goal among the day's logs. */
type DayTotal = { xp: number; goalXp: number };

function sumLogsByDate(logs: readonly SessionLog[]): Map<LocalDate, DayTotal> {
  const dayTotals = new Map<LocalDate, DayTotal>();
  for (const { localDate, xp, dailyGoalXp } of logs) {
    const dayTotal = dayTotals.get(localDate);
    if (dayTotal) {
      dayTotal.xp += xp;
      if (dailyGoalXp < dayTotal.goalXp) {
        dayTotal.goalXp = dailyGoalXp;
      }
    } else {
      dayTotals.set(localDate, { xp, goalXp: dailyGoalXp });
    }
  }
  return dayTotals;
}

function listGoalDates(dayTotals: ReadonlyMap<LocalDate, DayTotal>): LocalDate[] {
  const goalDates: LocalDate[] = [];
  dayTotals.forEach(({ xp, goalXp }, localDate) => {
    if (xp >= goalXp) {
      goalDates.push(localDate);
    }
  });
  return goalDates.sort();
}

/**
 * Derives every reward from the logs and purchases. The cost grows with the log count, and the
 * result changes only with `logsByMonth`, `purchases` or the local date of `now`.
 */
export function getRewards(
  progress: Pick<LearnerProgress, "logsByMonth" | "purchases">,
  now: Timestamp
): Rewards {
  const logs = listLogs(progress);
  let totalXp = 0;
  let perfectSessionCount = 0;
  let flashBest = 0;
  for (const log of logs) {
    totalXp += log.xp;
    if (log.isPerfect) {
      perfectSessionCount++;
    }
    if (log.kind === "flash") {
      flashBest = Math.max(flashBest, log.correct);
    }
  }

  const dayTotals = sumLogsByDate(logs);
  const attempts = listPurchaseAttempts(logs, progress.purchases);
  const streak = replayStreak(listGoalDates(dayTotals), attempts, now);
  return {
    totalXp,
    todayXp: dayTotals.get(toLocalDate(now))?.xp ?? 0,
    bones: getEarnedBones(totalXp, perfectSessionCount) - getSpentBones(streak),
    rank: getRank(totalXp),
    flashBest,
    sessionCount: logs.length,
    streak,
  };
}
