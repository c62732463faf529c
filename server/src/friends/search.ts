import { and, eq, not, type SQL, sql } from "drizzle-orm";

import type { Context } from "../context.ts";
import { leagueMembers, nameSuffixes, profiles } from "../database/schema.ts";
import {
  convertToLearner,
  type Learner,
  LEARNER_COLUMNS,
  matchCurrentMembership,
  matchVisibleProfile,
} from "./learners.ts";
import { normalizeName } from "./normalizeName.ts";

const MAX_RESULT_COUNT = 20;

/** The expressions of `profiles_search_index` and `name_suffixes_search_index`. */
const NAME_KEY = sql`${profiles.searchName} COLLATE "C"`;
const SUFFIX_KEY = sql`${nameSuffixes.suffix} COLLATE "C"`;

/** Finds the names that contain every word of `query`; those that start with its first word lead. */
export async function searchLearners(
  { database, getNow }: Context,
  viewerId: string,
  query: string
): Promise<Learner[]> {
  const [firstTerm, ...otherTerms] = normalizeName(query).split(/\s+/);
  if (firstTerm === "") {
    return [];
  }
  const now = getNow();
  // `starts_with` and `strpos` have no wildcards, so "%" and "_" are text.
  const matchFirstTerm = (key: SQL): SQL => sql`starts_with(${key}, ${firstTerm})`;
  const isCandidate = and(
    matchVisibleProfile(viewerId),
    ...otherTerms.map((term) => sql`strpos(${profiles.searchName}, ${term}) > 0`)
  );

  const rows = await database
    .select(LEARNER_COLUMNS)
    .from(profiles)
    .leftJoin(leagueMembers, matchCurrentMembership(now))
    .where(and(isCandidate, matchFirstTerm(NAME_KEY)))
    .orderBy(NAME_KEY, profiles.userId)
    .limit(MAX_RESULT_COUNT);
  if (rows.length < MAX_RESULT_COUNT) {
    const infixRows = await database
      .select(LEARNER_COLUMNS)
      .from(nameSuffixes)
      .innerJoin(profiles, eq(profiles.userId, nameSuffixes.userId))
      .leftJoin(leagueMembers, matchCurrentMembership(now))
      .where(and(isCandidate, matchFirstTerm(SUFFIX_KEY), not(matchFirstTerm(NAME_KEY))))
      .orderBy(SUFFIX_KEY, nameSuffixes.userId)
      .limit(MAX_RESULT_COUNT - rows.length);
    // A name that repeats the term has a row for each occurrence.
    rows.push(...new Map(infixRows.map((row) => [row.userId, row])).values());
  }
  return rows.map((row) => convertToLearner(row, now));
}
