import { millisecondsInDay } from "date-fns/constants";

import { getDayStart, toLocalDate } from "@/domain/progress";
import type { LocalDate, Timestamp } from "@/domain/progress";

import type { PurchaseAttempt } from "./bones";
import { canBuyFreeze, FREEZE_PRICE_BONES } from "./freezes";

export type Streak = Readonly<{
  streakDays: number;
  longestStreakDays: number;
  /** Freezes bought and not yet used. */
  streakFreezes: number;
  isGoalMetToday: boolean;
  /** A streak is running and today's goal is not yet met. */
  isAtRisk: boolean;
  /** When `streakDays` falls to 0 if no further goal is met; null without a streak. */
  streakExpiresAt: Timestamp | null;
  /** The days that met the goal, ascending. */
  goalDates: readonly LocalDate[];
  /** The missed days that used a freeze, ascending. */
  freezeDates: readonly LocalDate[];
}>;

/** A date-only ISO string parses as UTC, so day numbers are free of daylight saving shifts. */
function toDayNumber(localDate: LocalDate): number {
  return Date.parse(localDate) / millisecondsInDay;
}

function formatDayNumber(dayNumber: number): LocalDate {
  return new Date(dayNumber * millisecondsInDay).toISOString().slice(0, 10);
}

/** Every valid purchase is a freeze that is either still held or was used. */
export function getSpentBones(streak: Pick<Streak, "streakFreezes" | "freezeDates">): number {
  return (streak.streakFreezes + streak.freezeDates.length) * FREEZE_PRICE_BONES;
}

/** Replays each day from the first of the ascending `goalDates`, with `attempts` in replay order. */
export function replayStreak(
  goalDates: readonly LocalDate[],
  attempts: readonly PurchaseAttempt[],
  now: Timestamp
): Streak {
  const today = toDayNumber(toLocalDate(now));
  const goalDays = new Set(goalDates.map(toDayNumber));
  const attemptDays = attempts.map((attempt) => toDayNumber(attempt.localDate));
  const firstDay = goalDates.length > 0 ? toDayNumber(goalDates[0]) : today;
  // After a change to a time zone further west, the last goal date can be tomorrow.
  const lastDay = goalDays.has(today + 1) ? today + 1 : today;

  const freezeDates: LocalDate[] = [];
  let streakDays = 0;
  let longestStreakDays = 0;
  let streakFreezes = 0;
  let attemptIndex = 0;

  function applyPurchasesThrough(day: number): void {
    while (attemptIndex < attempts.length && attemptDays[attemptIndex] <= day) {
      const { earnedBones } = attempts[attemptIndex++];
      const bones = earnedBones - getSpentBones({ streakFreezes, freezeDates });
      if (canBuyFreeze({ bones, streak: { streakFreezes } })) {
        streakFreezes++;
      }
    }
  }

  for (let day = firstDay; day <= lastDay; day++) {
    applyPurchasesThrough(day);
    if (goalDays.has(day)) {
      streakDays++;
      longestStreakDays = Math.max(longestStreakDays, streakDays);
    } else if (day < today && streakDays > 0 && streakFreezes > 0) {
      streakFreezes--;
      freezeDates.push(formatDayNumber(day));
    } else if (day < today) {
      streakDays = 0;
    }
  }
  applyPurchasesThrough(Infinity);

  const isGoalMetToday = goalDays.has(today);
  const nextUnmetDay = isGoalMetToday ? lastDay + 1 : today;
  const expiryDay = nextUnmetDay + streakFreezes + 1;
  return {
    streakDays,
    longestStreakDays,
    streakFreezes,
    isGoalMetToday,
    isAtRisk: streakDays > 0 && !isGoalMetToday,
    streakExpiresAt: streakDays > 0 ? getDayStart(now, expiryDay - today) : null,
    goalDates,
    freezeDates,
  };
}
