import { type Collection, COLLECTIONS } from "./schemas.ts";

const formatStamp = (row: string): string =>
  `((${row}.record -> 'updatedAt')::bigint, ${row}.record ->> 'writeId' COLLATE "C")`;

const IS_NEWER = `${formatStamp("excluded")} > ${formatStamp("stored")}`;

/** Updates a losing record to itself, because RETURNING omits rows that a WHERE clause skips. */
const KEEP_NEWER = `DO UPDATE SET
  record = CASE WHEN ${IS_NEWER} THEN excluded.record ELSE stored.record END,
  revision = CASE WHEN ${IS_NEWER} THEN excluded.revision ELSE stored.revision END`;

/** jsonb orders false before true, so `greatest` is also the OR of two flags. */
const GREATEST_FIELDS = ["testPassed", "bossPassed", "grammarSeen", "mastered", "updatedAt"]
  .map(
    (field) => `'${field}', greatest(stored.record -> '${field}', excluded.record -> '${field}')`
  )
  .join(", ");

const KEEP_MAXIMUM = `DO UPDATE SET
  revision = excluded.revision,
  record = excluded.record || jsonb_build_object(${GREATEST_FIELDS}, 'targetScores', (
    SELECT coalesce(jsonb_object_agg(key, greatest(stored_score.value, uploaded_score.value)), '{}')
    FROM jsonb_each(stored.record -> 'targetScores') AS stored_score
    FULL JOIN jsonb_each(excluded.record -> 'targetScores') AS uploaded_score USING (key)))`;

type Storage = Readonly<{ table: string; idField: string; conflictAction: string }>;

const STORAGE: Readonly<Record<Collection, Storage>> = {
  settings: { table: "settings", idField: "key", conflictAction: KEEP_NEWER },
  cards: { table: "review_cards", idField: "id", conflictAction: KEEP_NEWER },
  chapters: { table: "chapter_progress", idField: "chapterId", conflictAction: KEEP_MAXIMUM },
  logs: { table: "session_logs", idField: "id", conflictAction: "DO NOTHING" },
  purchases: { table: "freeze_purchases", idField: "id", conflictAction: "DO NOTHING" },
};

/**
 * Locks the profile row and reserves revisions. The summary is taken only from a device that has
 * seen every revision. The subquery locks the user row first, in the order of an account deletion.
 */
const RESERVE_REVISIONS = `
  UPDATE profiles SET
    revision = revision + $3,
    uploaded_at = greatest(uploaded_at + 1, $6),
    summary = CASE WHEN revision = $4 THEN $5 ELSE summary END
  WHERE user_id = (SELECT id FROM users WHERE id = $1 FOR KEY SHARE)
  RETURNING sync_epoch, revision - $3 AS base_revision, uploaded_at, summary`;

/** Numbers the records, and clamps a future `updatedAt` where it decides the merge. */
const PREPARE_RECORDS = `
  SELECT collection, base_revision + row_number() OVER () AS revision,
    CASE WHEN collection IN ('settings', 'cards') AND (record -> 'updatedAt')::bigint > uploaded_at
      THEN jsonb_set(record, '{updatedAt}', to_jsonb(uploaded_at)) ELSE record END AS record
  FROM reservation, jsonb_each($2::jsonb) AS changes (collection, records),
    jsonb_array_elements(records) AS record`;

function formatUpsert(collection: Collection): string {
  const { table, idField, conflictAction } = STORAGE[collection];
  return `
    INSERT INTO ${table} AS stored (user_id, id, revision, record)
    SELECT $1, record ->> '${idField}', revision, record FROM uploaded
    WHERE collection = '${collection}'
    ON CONFLICT (user_id, id) ${conflictAction}
    RETURNING record`;
}

/** A new log counts for the current week unless it started in an earlier one. */
const SUM_WEEKLY_XP = `
  SELECT coalesce(sum((record -> 'xp')::int), 0)::int AS xp FROM merged_logs
  WHERE (record -> 'startedAt')::bigint >= extract(epoch FROM $7::timestamptz) * 1000`;

const ADD_WEEKLY_XP = `
  UPDATE league_members SET weekly_xp = weekly_xp + xp, score_sequence = DEFAULT FROM earned
  WHERE xp > 0 AND user_id = $1 AND week_start = $7 AND final_position IS NULL
  RETURNING user_id`;

/**
 * One statement, because round trips dominate the cost of an upload. `winners` has the winning
 * version of each setting, card and chapter, and each new log and purchase. `unassignedXp` is this
 * week's new XP if the user has no open league membership to add it to.
 *
 * Parameters: user id, changes, record count, the device's cursor, summary, time, week start.
 */
export const MERGE_UPLOAD_SQL = `
  WITH reservation AS (${RESERVE_REVISIONS}),
    uploaded AS (${PREPARE_RECORDS}),
    ${COLLECTIONS.map((name) => `merged_${name} AS (${formatUpsert(name)})`).join(", ")},
    earned AS (${SUM_WEEKLY_XP}),
    membership AS (${ADD_WEEKLY_XP})
  SELECT sync_epoch AS "syncEpoch", base_revision::float8 AS "baseRevision",
    uploaded_at::float8 AS "uploadedAt", summary,
    CASE WHEN EXISTS (TABLE membership) THEN 0 ELSE xp END AS "unassignedXp",
    json_build_object(${COLLECTIONS.map(
      (name) => `'${name}', ARRAY(SELECT record FROM merged_${name})`
    ).join(", ")}) AS winners
  FROM reservation, earned`;

/**
 * One statement, so that the profile and the records come from one snapshot.
 *
 * Parameters: user id, cursor, page size.
 */
export const SELECT_PAGE_SQL = `
  SELECT sync_epoch AS "syncEpoch", revision::float8, summary, (
    SELECT coalesce(json_agg(page ORDER BY page.revision), '[]') FROM (
      ${COLLECTIONS.map(
        (collection) => `(
          SELECT '${collection}' AS collection, revision, record FROM ${STORAGE[collection].table}
          WHERE user_id = $1 AND revision > $2 ORDER BY revision LIMIT $3)`
      ).join(" UNION ALL ")}
      ORDER BY revision LIMIT $3
    ) AS page
  ) AS records
  FROM profiles WHERE user_id = $1`;

/** Deletes every record and raises the epoch. Parameters: user id, summary. */
export const START_EPOCH_SQL = `
  WITH ${COLLECTIONS.map(
    (collection) =>
      `deleted_${collection} AS (DELETE FROM ${STORAGE[collection].table} WHERE user_id = $1)`
  ).join(", ")}
  UPDATE profiles SET sync_epoch = sync_epoch + 1, summary = $2 WHERE user_id = $1`;
