import { desc, eq } from "drizzle-orm";
import type { NodePgDatabase } from "drizzle-orm/node-postgres";

import { leagueGroups, leagueMembers } from "../database/schema.ts";
import { LOWEST_TIER } from "./rules.ts";

export type Membership = typeof leagueMembers.$inferSelect & { tier: number };

/** Returns the user's last two memberships, newest first. Only the newest can be open. */
export async function listRecentMemberships(
  database: NodePgDatabase,
  userId: string
): Promise<Membership[]> {
  const rows = await database
    .select({ member: leagueMembers, tier: leagueGroups.tier })
    .from(leagueMembers)
    .innerJoin(leagueGroups, eq(leagueGroups.id, leagueMembers.groupId))
    .where(eq(leagueMembers.userId, userId))
    .orderBy(desc(leagueMembers.weekStart))
    .limit(2);
  return rows.map(({ member, tier }) => ({ ...member, tier }));
}

/** The tier is derived, so that closing a week locks no profile row and cannot deadlock an upload. */
export function getCurrentTier(memberships: readonly Membership[]): number {
  const newest = memberships.at(0);
  return newest ? (newest.nextTier ?? newest.tier) : LOWEST_TIER;
}
