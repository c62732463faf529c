import type { FreezePurchase, LocalDate, SessionLog } from "@/domain/progress";

const XP_PER_BONE = 10;
const PERFECT_SESSION_BONES = 5;

/** A freeze purchase with the bones earned up to its time, before any spending. */
export type PurchaseAttempt = Readonly<{ localDate: LocalDate; earnedBones: number }>;

export function getEarnedBones(totalXp: number, perfectSessionCount: number): number {
  return Math.floor(totalXp / XP_PER_BONE) + perfectSessionCount * PERFECT_SESSION_BONES;
}

/** Returns one attempt per purchase, in (`purchasedAt`, `id`) order. */
export function listPurchaseAttempts(
  logs: readonly SessionLog[],
  purchases: readonly FreezePurchase[]
): PurchaseAttempt[] {
  if (purchases.length === 0) {
    return [];
  }
  const sortedLogs = [...logs].sort((left, right) => left.completedAt - right.completedAt);
  const sortedPurchases = [...purchases].sort(
    (left, right) => left.purchasedAt - right.purchasedAt || (left.id < right.id ? -1 : 1)
  );

  let logIndex = 0;
  let totalXp = 0;
  let perfectSessionCount = 0;
  return sortedPurchases.map(({ purchasedAt, localDate }) => {
    while (logIndex < sortedLogs.length && sortedLogs[logIndex].completedAt <= purchasedAt) {
      const log = sortedLogs[logIndex++];
      totalXp += log.xp;
      if (log.isPerfect) {
        perfectSessionCount++;
      }
    }
    return { localDate, earnedBones: getEarnedBones(totalXp, perfectSessionCount) };
  });
}
