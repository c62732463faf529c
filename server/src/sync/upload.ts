import { requireUserRow } from "../accounts/tokens.ts";
import type { Context } from "../context.ts";
import { runTransaction, type Transaction } from "../database/connection.ts";
import { resetPublicSettings, updatePublicSettings } from "../friends/publicSettings.ts";
import { ApiError } from "../http/errors.ts";
import { addWeeklyXp, resetWeeklyXp } from "../leagues/weeklyXp.ts";
import {
  clampStamps,
  countRecords,
  groupRecordRows,
  hasFutureStamp,
  parseChanges,
  type RecordRow,
  serializeRecordRows,
} from "./changes.ts";
import {
  type Changes,
  type ProgressSummary,
  type Replacement,
  type ReplacementResult,
  type Upload,
  type UploadResult,
} from "./schemas.ts";
import { MERGE_RECORDS_SQL, RESERVE_REVISIONS_SQL, START_EPOCH_SQL } from "./statements.ts";

const MAX_UPLOAD_RECORDS = 500;
const MAX_REPLACEMENT_RECORDS = 30_000;

type Reservation = {
  syncEpoch: number;
  baseRevision: number;
  uploadedAt: number;
  summary: ProgressSummary;
};

export async function uploadChanges(
  { database, getNow }: Context,
  userId: string,
  upload: Upload
): Promise<UploadResult> {
  const { changes, rejected } = parseChanges(upload.changes, MAX_UPLOAD_RECORDS);
  const now = getNow();
  return runTransaction(database, async (transaction) => {
    const reservation = await reserveRevisions(transaction, userId, upload, now);
    const { syncEpoch, baseRevision, uploadedAt, summary } = reservation;
    const hasMore = upload.cursor !== baseRevision;
    // A clamped stamp beats every stored one, so a delayed request would undo later edits.
    if (hasMore && hasFutureStamp(changes, uploadedAt)) {
      const message = `A future updatedAt requires cursor ${baseRevision}, got ${upload.cursor}`;
      throw new ApiError("stale_cursor", message);
    }
    const winners = await storeChanges(transaction, userId, changes, reservation);
    await addWeeklyXp(transaction, userId, winners.logs, now);
    return {
      syncEpoch,
      cursor: hasMore ? upload.cursor : baseRevision + countRecords(upload.changes),
      hasMore,
      changes: winners,
      summary,
      rejected,
    };
  });
}

export async function replaceProgress(
  { database, getNow }: Context,
  userId: string,
  replacement: Replacement
): Promise<ReplacementResult> {
  const { changes, rejected } = parseChanges(replacement.changes, MAX_REPLACEMENT_RECORDS);
  const now = getNow();
  return runTransaction(database, async (transaction) => {
    const upload = { ...replacement, cursor: 0 };
    const reservation = await reserveRevisions(transaction, userId, upload, now);
    await transaction.$client.query(START_EPOCH_SQL, [userId, replacement.summary]);
    await resetPublicSettings(transaction, userId);
    const { logs } = await storeChanges(transaction, userId, changes, reservation);
    await resetWeeklyXp(transaction, userId, now);
    await addWeeklyXp(transaction, userId, logs, now);
    return { syncEpoch: reservation.syncEpoch + 1, rejected };
  });
}

/** Serializes the uploads of a user: the row lock lasts until the transaction ends. */
async function reserveRevisions(
  transaction: Transaction,
  userId: string,
  upload: Upload,
  now: number
): Promise<Reservation> {
  const { rows } = await transaction.$client.query<Reservation>({
    name: "reserve_revisions",
    text: RESERVE_REVISIONS_SQL,
    values: [userId, countRecords(upload.changes), now, upload.cursor, upload.summary],
  });
  const reservation = requireUserRow(rows);
  if (upload.syncEpoch !== reservation.syncEpoch) {
    const message = `Expected syncEpoch ${reservation.syncEpoch}, got ${upload.syncEpoch}`;
    throw new ApiError("stale_epoch", message);
  }
  return reservation;
}

async function storeChanges(
  transaction: Transaction,
  userId: string,
  changes: Changes,
  { baseRevision, uploadedAt }: Reservation
): Promise<Changes> {
  const { rows } = await transaction.$client.query<RecordRow>({
    name: "merge_records",
    text: MERGE_RECORDS_SQL,
    values: [userId, baseRevision, serializeRecordRows(clampStamps(changes, uploadedAt))],
  });
  const winners = groupRecordRows(rows);
  await updatePublicSettings(transaction, userId, winners.settings);
  return winners;
}
