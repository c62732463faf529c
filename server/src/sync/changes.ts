import { z } from "zod";

import { ApiError, formatZodError } from "../http/errors.ts";
import { cardSchema, chapterSchema, logSchema, purchaseSchema, settingSchema } from "./records.ts";
import {
  type Changes,
  type Collection,
  COLLECTIONS,
  type Rejection,
  type SyncRecord,
  type Upload,
} from "./schemas.ts";

/** A compiled schema validates with generated code, and reports the same issues. */
const COMPILED_SCHEMAS = {
  settings: z.compile(settingSchema),
  cards: z.compile(cardSchema),
  chapters: z.compile(chapterSchema),
  logs: z.compile(logSchema),
  purchases: z.compile(purchaseSchema),
};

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
    settings: parseCollection("settings", COMPILED_SCHEMAS.settings),
    cards: parseCollection("cards", COMPILED_SCHEMAS.cards),
    chapters: parseCollection("chapters", COMPILED_SCHEMAS.chapters),
    logs: parseCollection("logs", COMPILED_SCHEMAS.logs),
    purchases: parseCollection("purchases", COMPILED_SCHEMAS.purchases),
  };
  return { changes, rejected };
}

export function createEmptyChanges(): Changes {
  return { settings: [], cards: [], chapters: [], logs: [], purchases: [] };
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
