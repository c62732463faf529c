import { and, eq, isNull, sql } from "drizzle-orm";

import type { Transaction } from "../database/connection.ts";
import { IS_JOINABLE_GROUP, leagueGroups, leagueMembers } from "../database/schema.ts";
import type { Changes } from "../sync/schemas.ts";
import { closeGroup } from "./closeWeeks.ts";
import { getCurrentTier, listRecentMemberships } from "./memberships.ts";
import { getWeekStart } from "./rules.ts";

/** Parameters: user id, week start, XP. */
export const ADD_WEEKLY_XP_SQL = `
  UPDATE league_members SET weekly_xp = weekly_xp + $3, score_sequence = DEFAULT
  WHERE user_id = $1 AND week_start = $2 AND final_position IS NULL`;

/**
 * Counts logs first received at `now` for the current week, except those started in an ended one.
 * The caller holds the lock on the user's profile row.
 */
export async function addWeeklyXp(
  transaction: Transaction,
  userId: string,
  newLogs: Changes["logs"],
  now: number
): Promise<void> {
  const weekStart = getWeekStart(now);
  const xp = newLogs
    .filter(({ startedAt }) => startedAt >= weekStart.getTime())
    .reduce((sum, log) => sum + log.xp, 0);
  if (xp === 0) {
    return;
  }

  const { rowCount } = await transaction.$client.query({
    name: "add_weekly_xp",
    text: ADD_WEEKLY_XP_SQL,
    values: [userId, weekStart, xp],
  });
  if (rowCount === 0) {
    await joinGroup(transaction, userId, weekStart, xp);
  }
}

export async function resetWeeklyXp(
  transaction: Transaction,
  userId: string,
  now: number
): Promise<void> {
  await transaction
    .update(leagueMembers)
    .set({ weeklyXp: 0 })
    .where(
      and(
        eq(leagueMembers.userId, userId),
        eq(leagueMembers.weekStart, getWeekStart(now)),
        isNull(leagueMembers.finalPosition)
      )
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
