import { eq } from "drizzle-orm";

import type { Context } from "../context.ts";
import { type Database, runTransaction } from "../database/connection.ts";
import { leagueMembers, profiles } from "../database/schema.ts";
import { convertToLearner, LEARNER_COLUMNS } from "../friends/learners.ts";
import { closeGroup } from "./closeWeeks.ts";
import { getCurrentTier, listRecentMemberships, type Membership } from "./memberships.ts";
import { getWeekStart, rankMembers } from "./rules.ts";
import type { League } from "./schemas.ts";

export async function getLeague({ database, getNow }: Context, userId: string): Promise<League> {
  const now = getNow();
  let memberships = await listRecentMemberships(database, userId);
  const newest = memberships.at(0);
  if (newest?.finalPosition === null && newest.weekStart < getWeekStart(now)) {
    await runTransaction(database, (transaction) => closeGroup(transaction, newest.groupId));
    memberships = await listRecentMemberships(database, userId);
  }

  const current = findMembership(memberships, getWeekStart(now));
  const previous = findMembership(memberships, getWeekStart(now, -1));
  return {
    tier: getCurrentTier(memberships),
    weekEndsAt: getWeekStart(now, 1).getTime(),
    members: current ? await listRankedMembers(database, current, now) : [],
    lastWeek: previous ? getResult(previous) : null,
  };
}

function findMembership(
  memberships: readonly Membership[],
  weekStart: Date
): Membership | undefined {
  return memberships.find((membership) => membership.weekStart.getTime() === weekStart.getTime());
}

function getResult({ tier, nextTier, finalPosition, weeklyXp }: Membership): League["lastWeek"] {
  if (nextTier === null || finalPosition === null) {
    return null;
  }
  return { tier, nextTier, position: finalPosition, weeklyXp };
}

async function listRankedMembers(
  database: Database,
  { groupId, tier }: Membership,
  now: number
): Promise<League["members"]> {
  const rows = await database
    .select({ ...LEARNER_COLUMNS, scoreSequence: leagueMembers.scoreSequence })
    .from(leagueMembers)
    .innerJoin(profiles, eq(profiles.userId, leagueMembers.userId))
    .where(eq(leagueMembers.groupId, groupId));
  return rankMembers(rows, tier).map(({ position, nextTier, ...row }) => ({
    ...convertToLearner(row, now),
    position,
    nextTier,
  }));
}
