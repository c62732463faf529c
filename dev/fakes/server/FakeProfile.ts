import {
  createEmptyProgress,
  mergeChanges,
  type SyncedChanges,
  type ChapterProgress,
  type WriteStamp,
} from "@/domain/progress";
import {
  ApiError,
  type PublicSummary,
  type Replacement,
  type ReplacementResult,
  type SyncPage,
  type Upload,
  type UploadResult,
} from "@/services/api";
import { getRecordId, RECORD_LIST_NAMES } from "@/services/storage/syncQueue";

const PAGE_SIZE = 1000;
const MAX_UPLOAD_RECORDS = 500;
const MAX_SESSION_XP = 200;

type Collection = keyof SyncedChanges;
type SyncedRecord = SyncedChanges[Collection][number];
type Row = { collection: Collection; record: SyncedRecord; revision: number };

/** One user's synced records. Of the record validation, it has only the XP limit. */
export class FakeProfile {
  summary: PublicSummary = { rank: "discipulus", streakDays: 0, streakExpiresAt: null };
  /** The XP of each log, with the earlier of its start and its first receipt. */
  scores: { xp: number; countedAt: number }[] = [];
  private readonly rows = new Map<string, Row>();
  private syncEpoch = 1;
  private revision = 0;
  private uploadedAt = 0;

  getSettingValue(key: "displayName" | "isDiscoverable"): unknown {
    const record = this.rows.get(`settings/${key}`)?.record;
    return record && "value" in record ? record.value : undefined;
  }

  downloadChanges(cursor: number): SyncPage {
    const rows = [...this.rows.values()]
      .filter(({ revision }) => revision > cursor)
      .sort((a, b) => a.revision - b.revision)
      .slice(0, PAGE_SIZE);
    return this.createPage(rows, rows.at(PAGE_SIZE - 1)?.revision ?? this.revision);
  }

  uploadChanges({ syncEpoch, cursor, changes, summary }: Upload, now: number): UploadResult {
    if (
      RECORD_LIST_NAMES.flatMap<SyncedRecord>((name) => changes[name]).length > MAX_UPLOAD_RECORDS
    ) {
      throw new ApiError("payload_too_large", `changes exceeds ${MAX_UPLOAD_RECORDS} records`);
    }
    this.checkEpoch(syncEpoch);
    const isCursorCurrent = cursor === this.revision;
    const stampLimit = this.advanceClock(now);
    if (isCursorCurrent) {
      this.summary = summary;
    } else if (
      [...changes.settings, ...changes.cards].some(({ updatedAt }) => updatedAt > stampLimit)
    ) {
      throw new ApiError("stale_cursor", `A future updatedAt requires cursor ${this.revision}`);
    }
    const { winners, rejected } = this.storeChanges(changes, now);
    return { ...this.createPage(winners, isCursorCurrent ? this.revision : cursor), rejected };
  }

  replaceProgress({ syncEpoch, changes, summary }: Replacement, now: number): ReplacementResult {
    this.checkEpoch(syncEpoch);
    this.advanceClock(now);
    this.rows.clear();
    this.scores = [];
    this.summary = summary;
    return { syncEpoch: ++this.syncEpoch, rejected: this.storeChanges(changes, now).rejected };
  }

  private checkEpoch(syncEpoch: number): void {
    if (syncEpoch !== this.syncEpoch) {
      throw new ApiError("stale_epoch", `Expected syncEpoch ${this.syncEpoch}, got ${syncEpoch}`);
    }
  }

  private advanceClock(now: number): number {
    this.uploadedAt = Math.max(this.uploadedAt + 1, now);
    return this.uploadedAt;
  }

  private storeChanges(
    changes: SyncedChanges,
    now: number
  ): { winners: Row[]; rejected: UploadResult["rejected"] } {
    const winners: Row[] = [];
    const rejected: UploadResult["rejected"] = [];
    for (const collection of RECORD_LIST_NAMES) {
      changes[collection].forEach((record, index) => {
        this.revision++;
        if ("xp" in record && record.xp > MAX_SESSION_XP) {
          rejected.push({ collection, index, message: `xp exceeds ${MAX_SESSION_XP}` });
          return;
        }
        const winner = this.storeRecord(collection, record, now);
        if (winner) {
          winners.push(winner);
        }
      });
    }
    return { winners, rejected };
  }

  /** Returns the winning row, or null for an append-only record that is already stored. */
  private storeRecord(collection: Collection, uploaded: SyncedRecord, now: number): Row | null {
    const key = `${collection}/${getRecordId(uploaded)}`;
    const stored = this.rows.get(key);
    let record =
      "writeId" in uploaded
        ? { ...uploaded, updatedAt: Math.min(uploaded.updatedAt, this.uploadedAt) }
        : uploaded;
    if (stored && "targetScores" in record) {
      const chapters = [stored.record as ChapterProgress, record];
      record = mergeChanges(createEmptyProgress("en"), { chapters }).chapters[record.chapterId];
    } else if (stored && "writeId" in record) {
      if (!isNewer(record, stored.record as WriteStamp)) {
        return stored;
      }
    } else if (stored) {
      return null;
    }
    if ("xp" in record) {
      this.scores.push({ xp: record.xp, countedAt: Math.min(record.startedAt, now) });
    }
    const row = { collection, record, revision: this.revision };
    this.rows.set(key, row);
    return row;
  }

  private createPage(rows: readonly Row[], cursor: number): SyncPage {
    const entries = RECORD_LIST_NAMES.map((name) => [
      name,
      rows.filter(({ collection }) => collection === name).map(({ record }) => record),
    ]);
    return {
      syncEpoch: this.syncEpoch,
      cursor,
      hasMore: cursor < this.revision,
      changes: Object.fromEntries(entries) as SyncPage["changes"],
      summary: this.summary,
    };
  }
}

function isNewer(a: WriteStamp, b: WriteStamp): boolean {
  return a.updatedAt === b.updatedAt ? a.writeId > b.writeId : a.updatedAt > b.updatedAt;
}
