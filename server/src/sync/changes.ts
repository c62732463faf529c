import type { z } from "zod";

import { ApiError, formatZodError } from "../http/errors.ts";
import { cardSchema, chapterSchema, logSchema, purchaseSchema, settingSchema } from "./records.ts";
import {
  type Changes,
  type Collection,
  COLLECTIONS,
  type Rejection,
  type Upload,
} from "./schemas.ts";

type SyncRecord = Changes[Collection][number];

export type RecordRow = Readonly<{ collection: Collection; record: SyncRecord }>;

/** Splits uploaded records into the valid ones and a rejection for each of the others. */
export function parseChanges(
  input: Upload["changes"],
  maxRecordCount: number
): { changes: Changes; rejected: Rejection[] } {
  const recordCount = countRecords(input);
  if (recordCount > maxRecordCount) {
    const message = `changes has ${recordCount} records; the limit is ${maxRecordCount}`;
    throw new ApiError("payload_too_large", message);
  }

  const rejected: Rejection[] = [];
  function parseCollection<Output extends SyncRecord>(
    collection: Collection,
    schema: z.ZodType<Output>
  ): Output[] {
    const recordsById = new Map<string, Output>();
    input[collection].forEach((candidate, index) => {
      const result = schema.safeParse(candidate);
      if (!result.success) {
        rejected.push({ collection, index, message: formatZodError(result.error) });
      } else if (recordsById.has(getRecordId(result.data))) {
        rejected.push({ collection, index, message: "An earlier record has the same id" });
      } else {
        recordsById.set(getRecordId(result.data), result.data);
      }
    });
    return [...recordsById.values()];
  }

  const changes = {
    settings: parseCollection("settings", settingSchema),
    cards: parseCollection("cards", cardSchema),
    chapters: parseCollection("chapters", chapterSchema),
    logs: parseCollection("logs", logSchema),
    purchases: parseCollection("purchases", purchaseSchema),
  };
  return { changes, rejected };
}

export function countRecords(changes: Upload["changes"]): number {
  return COLLECTIONS.reduce((count, collection) => count + changes[collection].length, 0);
}

function getRecordId(record: SyncRecord): string {
  if ("id" in record) {
    return record.id;
  }
  return "key" in record ? record.key : String(record.chapterId);
}

/** Whether a last-writer-wins record is stamped later than `now`. */
export function hasFutureStamp({ settings, cards }: Changes, now: number): boolean {
  return [...settings, ...cards].some(({ updatedAt }) => updatedAt > now);
}

/** A chapter's `updatedAt` decides no merge, and a device would never adopt a lower one. */
export function clampStamps(changes: Changes, now: number): Changes {
  const clampStamp = <Stamped extends { updatedAt: number }>(record: Stamped): Stamped =>
    record.updatedAt > now ? { ...record, updatedAt: now } : record;
  return {
    ...changes,
    settings: changes.settings.map(clampStamp),
    cards: changes.cards.map(clampStamp),
  };
}

export function serializeRecordRows(changes: Changes): string {
  return JSON.stringify(
    COLLECTIONS.flatMap((collection) =>
      changes[collection].map((record) => ({ collection, id: getRecordId(record), record }))
    )
  );
}

export function groupRecordRows(rows: readonly RecordRow[]): Changes {
  const changes: Changes = { settings: [], cards: [], chapters: [], logs: [], purchases: [] };
  for (const { collection, record } of rows) {
    const records: SyncRecord[] = changes[collection];
    records.push(record);
  }
  return changes;
}
