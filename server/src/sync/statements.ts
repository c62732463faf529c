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

const STORAGE: Readonly<Record<Collection, { table: string; conflictAction: string }>> = {
  settings: { table: "settings", conflictAction: KEEP_NEWER },
  cards: { table: "review_cards", conflictAction: KEEP_NEWER },
  chapters: { table: "chapter_progress", conflictAction: KEEP_MAXIMUM },
  logs: { table: "session_logs", conflictAction: "DO NOTHING" },
  purchases: { table: "freeze_purchases", conflictAction: "DO NOTHING" },
};

/**
 * Locks the profile row and reserves revisions. The summary is taken only from a device that has
 * seen every revision. The subquery locks the user row first, in the order of an account deletion.
 *
 * Parameters: user id, record count, time, the device's cursor, summary.
 */
export const RESERVE_REVISIONS_SQL = `
  UPDATE profiles SET
    revision = revision + $2,
    uploaded_at = greatest(uploaded_at + 1, $3),
    summary = CASE WHEN revision = $4 THEN $5 ELSE summary END
  WHERE user_id = (SELECT id FROM users WHERE id = $1 FOR KEY SHARE)
  RETURNING sync_epoch AS "syncEpoch", (revision - $2)::float8 AS "baseRevision",
    uploaded_at::float8 AS "uploadedAt", summary`;

/**
 * Returns the winning version of each setting, card and chapter, and each new log and purchase.
 *
 * Parameters: user id, base revision, a JSON array of `{ collection, id, record }`.
 */
export const MERGE_RECORDS_SQL = `
  WITH uploaded AS (
    SELECT * FROM ROWS FROM (jsonb_to_recordset($3) AS (collection text, id text, record jsonb))
    WITH ORDINALITY
  ), ${COLLECTIONS.map(
    (collection) => `merged_${collection} AS (
      INSERT INTO ${STORAGE[collection].table} AS stored (user_id, id, revision, record)
      SELECT $1, id, $2 + ordinality, record FROM uploaded WHERE collection = '${collection}'
      ON CONFLICT (user_id, id) ${STORAGE[collection].conflictAction}
      RETURNING '${collection}' AS collection, record)`
  ).join(", ")}
  ${COLLECTIONS.map((collection) => `SELECT * FROM merged_${collection}`).join(" UNION ALL ")}`;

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
