import { requireUserRow } from "../accounts/tokens.ts";
import type { Context } from "../context.ts";
import { runTransaction, type Transaction } from "../database/connection.ts";
import { resetPublicSettings, updatePublicSettings } from "../friends/publicSettings.ts";
import { ApiError } from "../http/errors.ts";
import { getWeekStart } from "../leagues/rules.ts";
import { assignWeeklyXp, resetWeeklyXp } from "../leagues/weeklyXp.ts";
import { countRecords, createEmptyChanges, hasFutureStamp, parseChanges } from "./changes.ts";
import type {
  Changes,
  ProgressSummary,
  Replacement,
  ReplacementResult,
  Upload,
  UploadResult,
} from "./schemas.ts";
import { MERGE_UPLOAD_SQL, START_EPOCH_SQL } from "./statements.ts";

const MAX_UPLOAD_RECORDS = 500;
const MAX_REPLACEMENT_RECORDS = 30_000;

type MergeResult = {
  syncEpoch: number;
  baseRevision: number;
  uploadedAt: number;
  summary: ProgressSummary;
  unassignedXp: number;
  winners: Changes;
};

export async function uploadChanges(
  { database, getNow }: Context,
  userId: string,
  upload: Upload
): Promise<UploadResult> {
  const { changes, rejected } = parseChanges(upload.changes, MAX_UPLOAD_RECORDS);
  const now = getNow();
  return runTransaction(database, async (transaction) => {
    const result = await mergeUpload(transaction, userId, { ...upload, changes }, now);
    const { syncEpoch, baseRevision, uploadedAt, summary, winners } = result;
    const hasMore = upload.cursor !== baseRevision;
    // A clamped stamp beats every stored one, so a delayed request would undo later edits.
    if (hasMore && hasFutureStamp(changes, uploadedAt)) {
      const message = `A future updatedAt requires cursor ${baseRevision}, got ${upload.cursor}`;
      throw new ApiError("stale_cursor", message);
    }
    const cursor = hasMore ? upload.cursor : baseRevision + countRecords(changes);
    return { syncEpoch, cursor, hasMore, changes: winners, summary, rejected };
  });
}

export async function replaceProgress(
  { database, getNow }: Context,
  userId: string,
  replacement: Replacement
): Promise<ReplacementResult> {
  const { changes, rejected } = parseChanges(replacement.changes, MAX_REPLACEMENT_RECORDS);
  const now = getNow();
  const emptyUpload = { ...replacement, cursor: 0, changes: createEmptyChanges() };
  const syncEpoch = replacement.syncEpoch + 1;
  await runTransaction(database, async (transaction) => {
    // Checks the epoch, and takes the lock before the deletion's snapshot.
    await mergeUpload(transaction, userId, emptyUpload, now);
    await transaction.$client.query(START_EPOCH_SQL, [userId, replacement.summary]);
    await resetPublicSettings(transaction, userId);
    await resetWeeklyXp(transaction, userId, getWeekStart(now));
    await mergeUpload(transaction, userId, { ...emptyUpload, syncEpoch, changes }, now);
  });
  return { syncEpoch, rejected };
}

/** Serializes the uploads of a user: the lock on the profile row lasts until the transaction ends. */
async function mergeUpload(
  transaction: Transaction,
  userId: string,
  { syncEpoch, cursor, changes, summary }: Upload & { changes: Changes },
  now: number
): Promise<MergeResult> {
  const weekStart = getWeekStart(now);
  const { rows } = await transaction.$client.query<MergeResult>({
    name: "merge_upload",
    text: MERGE_UPLOAD_SQL,
    values: [userId, changes, countRecords(changes), cursor, summary, now, weekStart],
  });
  const result = requireUserRow(rows);
  if (syncEpoch !== result.syncEpoch) {
    throw new ApiError("stale_epoch", `Expected syncEpoch ${result.syncEpoch}, got ${syncEpoch}`);
  }
  await updatePublicSettings(transaction, userId, result.winners.settings);
  if (result.unassignedXp > 0) {
    await assignWeeklyXp(transaction, userId, weekStart, result.unassignedXp);
  }
  return result;
}
