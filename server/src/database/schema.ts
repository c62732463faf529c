import { type NotNull, sql } from "drizzle-orm";
import {
  bigint,
  bigserial,
  boolean,
  check,
  index,
  integer,
  jsonb,
  type PgTable,
  pgTable,
  type PgUUIDBuilderInitial,
  primaryKey,
  smallint,
  text,
  timestamp,
  uniqueIndex,
  uuid,
  varchar,
} from "drizzle-orm/pg-core";

import type { ProgressSummary } from "../sync/schemas.ts";

const MAX_GROUP_SIZE = sql.raw("30");

export const users = pgTable("users", {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  passwordHash: text().notNull(),
  createdAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
});

/** Every row of a user references `users` this way, so that one DELETE removes them all. */
const defineUserReference = (): NotNull<PgUUIDBuilderInitial<"">> =>
  uuid()
    .notNull()
    .references(() => users.id, { onDelete: "cascade" });

export const authTokens = pgTable(
  "auth_tokens",
  {
    tokenHash: text().primaryKey(),
    userId: defineUserReference(),
    createdAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
    renewedAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
  },
  (table) => [index().on(table.userId)]
);

export const passwordResets = pgTable("password_resets", {
  userId: defineUserReference().primaryKey(),
  codeHash: text().notNull(),
  attemptCount: integer().notNull(),
  expiresAt: timestamp({ withTimezone: true }).notNull(),
});

/** The column order is the one that rate-limiter-flexible inserts in. */
export const rateLimits = pgTable("rate_limits", {
  key: varchar({ length: 255 }).primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: "number" }),
});

export const profiles = pgTable(
  "profiles",
  {
    userId: defineUserReference().primaryKey(),
    displayName: text().notNull().default(""),
    /** `displayName` in lower case without diacritics. */
    searchName: text().notNull().default(""),
    isDiscoverable: boolean().notNull().default(true),
    summary: jsonb()
      .$type<ProgressSummary>()
      .notNull()
      .default({ rank: "discipulus", streakDays: 0, streakExpiresAt: null }),
    syncEpoch: integer().notNull().default(1),
    /** The last revision assigned to a record of this user. */
    revision: bigint({ mode: "number" }).notNull().default(0),
    /** The time of the last upload in milliseconds, strictly increasing. No stored stamp exceeds it. */
    uploadedAt: bigint({ mode: "number" }).notNull().default(0),
  },
  (table) => [
    index("profiles_search_index")
      .on(sql`search_name COLLATE "C"`, table.userId)
      .where(sql`is_discoverable`),
  ]
);

/** Every proper suffix of `searchName`, so that a substring search is an index range scan. */
export const nameSuffixes = pgTable(
  "name_suffixes",
  { userId: defineUserReference(), suffix: text().notNull() },
  (table) => [
    index().on(table.userId),
    index("name_suffixes_search_index").on(sql`suffix COLLATE "C"`, table.userId),
  ]
);

/** A table of synced records. `record` holds the wire format. */
const defineRecordTable = (name: string): PgTable =>
  pgTable(
    name,
    {
      userId: defineUserReference(),
      id: text().notNull(),
      revision: bigint({ mode: "number" }).notNull(),
      record: jsonb().notNull(),
    },
    (table) => [
      primaryKey({ columns: [table.userId, table.id] }),
      index().on(table.userId, table.revision),
    ]
  );

export const settings = defineRecordTable("settings");
export const reviewCards = defineRecordTable("review_cards");
export const chapterProgress = defineRecordTable("chapter_progress");
export const sessionLogs = defineRecordTable("session_logs");
export const freezePurchases = defineRecordTable("freeze_purchases");

/** The predicate of the unique index that allows one joinable group per week and tier. */
export const IS_JOINABLE_GROUP = sql`join_count < ${MAX_GROUP_SIZE} AND NOT is_closed`;

export const leagueGroups = pgTable(
  "league_groups",
  {
    id: integer().primaryKey().generatedAlwaysAsIdentity(),
    weekStart: timestamp({ withTimezone: true }).notNull(),
    tier: smallint().notNull(),
    /** Not decremented when a member's account is deleted. */
    joinCount: smallint().notNull().default(1),
    isClosed: boolean().notNull().default(false),
  },
  (table) => [
    uniqueIndex("league_groups_joinable_index")
      .on(table.weekStart, table.tier)
      .where(IS_JOINABLE_GROUP),
    index("league_groups_open_index")
      .on(table.weekStart)
      .where(sql`NOT is_closed`),
    check("league_groups_size_check", sql`join_count <= ${MAX_GROUP_SIZE}`),
  ]
);

export const leagueMembers = pgTable(
  "league_members",
  {
    userId: defineUserReference(),
    weekStart: timestamp({ withTimezone: true }).notNull(),
    groupId: integer()
      .notNull()
      .references(() => leagueGroups.id),
    weeklyXp: integer().notNull(),
    /** Drawn anew whenever `weeklyXp` changes. The lower value wins a tie. */
    scoreSequence: bigserial({ mode: "number" }).notNull(),
    /** Null until the group is closed. */
    finalPosition: smallint(),
    /** Null until the group is closed. */
    nextTier: smallint(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.weekStart] }), index().on(table.groupId)]
);

export const follows = pgTable(
  "follows",
  {
    followerId: defineUserReference(),
    followeeId: defineUserReference(),
    createdAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
  },
  (table) => [
    primaryKey({ columns: [table.followerId, table.followeeId] }),
    index().on(table.followeeId),
  ]
);
