import { listLogs, toLocalDate } from "@/domain/progress";
import type { FreezePurchase, LearnerProgress, Timestamp } from "@/domain/progress";

export const FREEZE_PRICE_BONES = 50;
export const MAX_FREEZE_COUNT = 2;

type FreezeAvailability = "available" | "limitReached" | "insufficientBones";

/** The part of `Rewards` that decides a purchase. */
type FreezeBalance = Readonly<{ bones: number; streak: Readonly<{ streakFreezes: number }> }>;

export function getFreezeAvailability({ bones, streak }: FreezeBalance): FreezeAvailability {
  if (streak.streakFreezes >= MAX_FREEZE_COUNT) {
    return "limitReached";
  }
  return bones >= FREEZE_PRICE_BONES ? "available" : "insufficientBones";
}

export function canBuyFreeze(balance: FreezeBalance): boolean {
  return getFreezeAvailability(balance) === "available";
}

/**
 * Creates a purchase that replays after every known log and purchase, also when `now` is earlier.
 * Otherwise a slow clock would void it for want of bones that the learner already has.
 */
export function createFreezePurchase(
  progress: LearnerProgress,
  id: string,
  now: Timestamp
): FreezePurchase {
  const knownTimes = [
    ...listLogs(progress).map((log) => log.completedAt),
    ...progress.purchases.map((purchase) => purchase.purchasedAt),
  ];
  const purchasedAt = knownTimes.reduce((latest, time) => Math.max(latest, time + 1), now);
  return { id, purchasedAt, localDate: toLocalDate(now) };
}
