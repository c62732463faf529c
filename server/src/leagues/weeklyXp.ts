import { and, eq, isNull, type SQL, sql } from "drizzle-orm";

import type { Transaction } from "../database/connection.ts";
import { IS_JOINABLE_GROUP, leagueGroups, leagueMembers } from "../database/schema.ts";
import { closeGroup } from "./closeWeeks.ts";
import { getCurrentTier, listRecentMemberships } from "./memberships.ts";

/**
 * Adds XP for which the merge statement found no membership. Its snapshot predates the lock on the
 * profile row, so a concurrent upload may have created one. The caller holds that lock.
 */
export async function assignWeeklyXp(
  transaction: Transaction,
  userId: string,
  weekStart: Date,
  xp: number
): Promise<void> {
  const { rowCount } = await transaction
    .update(leagueMembers)
    .set({ weeklyXp: sql`${leagueMembers.weeklyXp} + ${xp}`, scoreSequence: sql`DEFAULT` })
    .where(matchOpenMembership(userId, weekStart));
  if (rowCount === 0) {
    await joinGroup(transaction, userId, weekStart, xp);
  }
}

export async function resetWeeklyXp(
  transaction: Transaction,
  userId: string,
  weekStart: Date
): Promise<void> {
  await transaction
    .update(leagueMembers)
    .set({ weeklyXp: 0 })
    .where(matchOpenMembership(userId, weekStart));
}

function matchOpenMembership(userId: string, weekStart: Date): SQL | undefined {
  return and(
    eq(leagueMembers.userId, userId),
    eq(leagueMembers.weekStart, weekStart),
    isNull(leagueMembers.finalPosition)
  );
}

async function joinGroup(
  transaction: Transaction,
  userId: string,
  weekStart: Date,
  weeklyXp: number
): Promise<void> {
  const previous = (await listRecentMemberships(transaction, userId)).at(0);
  // The week was closed while this request was in progress.
  if (previous && previous.weekStart >= weekStart) {
    return;
  }
  if (previous) {
    await closeGroup(transaction, previous.groupId);
  }
  const tier = getCurrentTier(await listRecentMemberships(transaction, userId));

  // A full group leaves the partial unique index, so the next insert creates a new one.
  const [group] = await transaction
    .insert(leagueGroups)
    .values({ weekStart, tier })
    .onConflictDoUpdate({
      target: [leagueGroups.weekStart, leagueGroups.tier],
      targetWhere: IS_JOINABLE_GROUP,
      set: { joinCount: sql`${leagueGroups.joinCount} + 1` },
    })
    .returning({ id: leagueGroups.id });
  await transaction
    .insert(leagueMembers)
    .values({ userId, weekStart, groupId: group.id, weeklyXp });
}
