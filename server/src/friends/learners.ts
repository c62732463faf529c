import { and, eq, ne, type SQL, sql } from "drizzle-orm";
import { z } from "zod";

import { leagueMembers, profiles } from "../database/schema.ts";
import { getWeekStart } from "../leagues/rules.ts";
import { type ProgressSummary, rankSchema } from "../sync/schemas.ts";

export const learnerSchema = z
  .object({
    userId: z.uuid(),
    displayName: z.string(),
    rank: rankSchema,
    weeklyXp: z.int(),
    streakDays: z.int(),
  })
  .meta({ id: "Learner", description: "All that one learner can see of another" });

export type Learner = z.infer<typeof learnerSchema>;

export const LEARNER_COLUMNS = {
  userId: profiles.userId,
  displayName: profiles.displayName,
  summary: profiles.summary,
  weeklyXp: leagueMembers.weeklyXp,
};

type LearnerRow = Readonly<{
  userId: string;
  displayName: string;
  summary: ProgressSummary;
  weeklyXp: number | null;
}>;

export function convertToLearner(
  { userId, displayName, summary, weeklyXp }: LearnerRow,
  now: number
): Learner {
  const isStreakActive = summary.streakExpiresAt !== null && summary.streakExpiresAt > now;
  return {
    userId,
    displayName,
    rank: summary.rank,
    weeklyXp: weeklyXp ?? 0,
    streakDays: isStreakActive ? summary.streakDays : 0,
  };
}

export function matchVisibleProfile(viewerId: string): SQL | undefined {
  return and(sql`${profiles.isDiscoverable}`, ne(profiles.userId, viewerId));
}

export function matchCurrentMembership(now: number): SQL | undefined {
  return and(
    eq(leagueMembers.userId, profiles.userId),
    eq(leagueMembers.weekStart, getWeekStart(now))
  );
}
