import { and, eq, ne, sql } from "drizzle-orm";

import { requireUserRow } from "../accounts/tokens.ts";
import type { Context } from "../context.ts";
import { type Database, runTransaction } from "../database/connection.ts";
import { follows, leagueMembers, profiles, users } from "../database/schema.ts";
import { ApiError } from "../http/errors.ts";
import {
  convertToLearner,
  type Learner,
  LEARNER_COLUMNS,
  matchCurrentMembership,
  matchVisibleProfile,
} from "./learners.ts";

const MAX_FOLLOWS = 200;

export async function listFriends(
  { database, getNow }: Context,
  userId: string
): Promise<Learner[]> {
  const now = getNow();
  const rows = await database
    .select(LEARNER_COLUMNS)
    .from(follows)
    .innerJoin(profiles, eq(profiles.userId, follows.followeeId))
    .leftJoin(leagueMembers, matchCurrentMembership(now))
    .where(and(eq(follows.followerId, userId), matchVisibleProfile(userId)))
    .orderBy(sql`${leagueMembers.weeklyXp} DESC NULLS LAST`, profiles.searchName, profiles.userId);
  return rows.map((row) => convertToLearner(row, now));
}

export function followLearner(
  database: Database,
  followerId: string,
  followeeId: string
): Promise<void> {
  return runTransaction(database, async (transaction) => {
    // The follower's row lock makes the count and the insert atomic.
    requireUserRow(
      await transaction
        .select({ id: users.id })
        .from(users)
        .where(eq(users.id, followerId))
        .for("no key update")
    );
    const followees = await transaction
      .select({ id: users.id })
      .from(users)
      .innerJoin(profiles, eq(profiles.userId, users.id))
      .where(and(eq(users.id, followeeId), matchVisibleProfile(followerId)))
      .for("key share", { of: users });
    if (followees.length === 0) {
      throw new ApiError("user_not_found", `userId ${followeeId} cannot be followed`);
    }
    const otherFollowCount = await transaction.$count(
      follows,
      and(eq(follows.followerId, followerId), ne(follows.followeeId, followeeId))
    );
    if (otherFollowCount >= MAX_FOLLOWS) {
      throw new ApiError("follow_limit_reached", `A user can follow at most ${MAX_FOLLOWS} others`);
    }
    await transaction.insert(follows).values({ followerId, followeeId }).onConflictDoNothing();
  });
}

export async function unfollowLearner(
  database: Database,
  followerId: string,
  followeeId: string
): Promise<void> {
  await database
    .delete(follows)
    .where(and(eq(follows.followerId, followerId), eq(follows.followeeId, followeeId)));
}
