import { Cron } from "croner";
import { and, eq, inArray, lt, not, type SQL } from "drizzle-orm";

import type { Context } from "../context.ts";
import { type Database, runTransaction, type Transaction } from "../database/connection.ts";
import { leagueGroups, leagueMembers } from "../database/schema.ts";
import { getWeekStart, rankMembers } from "./rules.ts";

const GROUPS_PER_TRANSACTION = 100;

const STORE_RESULTS_SQL = `
  UPDATE league_members SET final_position = result.position, next_tier = result."nextTier"
  FROM json_to_recordset($1)
    AS result ("userId" uuid, "weekStart" timestamptz, position int, "nextTier" int)
  WHERE user_id = result."userId" AND week_start = result."weekStart"`;

/** Runs at start and on every hour, so that a missed or failed run on Monday is repeated. */
export function scheduleWeekClosing({ database, logger, getNow }: Context): Cron {
  const job = new Cron(
    "0 * * * *",
    {
      timezone: "UTC",
      protect: true,
      catch: (error) => logger.error({ error }, "closing league weeks failed"),
    },
    async () => {
      const groupCount = await closeEndedWeeks(database, getNow());
      if (groupCount > 0) {
        logger.info({ groupCount }, "closed league groups");
      }
    }
  );
  void job.trigger();
  return job;
}

/** Closes the open groups of every week that ended before `now`, and returns their count. */
export async function closeEndedWeeks(database: Database, now: number): Promise<number> {
  const hasEnded = lt(leagueGroups.weekStart, getWeekStart(now));
  let totalCount = 0;
  let batchCount: number;
  do {
    batchCount = await runTransaction(database, (transaction) =>
      closeGroups(transaction, hasEnded)
    );
    totalCount += batchCount;
  } while (batchCount > 0);
  return totalCount;
}

export async function closeGroup(transaction: Transaction, groupId: number): Promise<void> {
  await closeGroups(transaction, eq(leagueGroups.id, groupId));
}

/** A concurrent caller waits for the group's row lock, then finds the group closed and skips it. */
async function closeGroups(transaction: Transaction, condition: SQL): Promise<number> {
  const groups = await transaction
    .select({ id: leagueGroups.id, tier: leagueGroups.tier })
    .from(leagueGroups)
    .where(and(condition, not(leagueGroups.isClosed)))
    .orderBy(leagueGroups.id)
    .limit(GROUPS_PER_TRANSACTION)
    .for("no key update");
  if (groups.length === 0) {
    return 0;
  }

  const groupIds = groups.map(({ id }) => id);
  const members = await transaction
    .select()
    .from(leagueMembers)
    .where(inArray(leagueMembers.groupId, groupIds))
    .for("no key update");
  const results = groups.flatMap(({ id, tier }) =>
    rankMembers(
      members.filter(({ groupId }) => groupId === id),
      tier
    )
  );
  await transaction.$client.query(STORE_RESULTS_SQL, [JSON.stringify(results)]);
  await transaction
    .update(leagueGroups)
    .set({ isClosed: true })
    .where(inArray(leagueGroups.id, groupIds));
  return groups.length;
}
