import { z } from "zod";

import {
  cardSchema,
  chapterSchema,
  logSchema,
  purchaseSchema,
  settingSchema,
  timestampSchema,
} from "./records.ts";

export const changesSchema = z
  .object({
    settings: z.array(settingSchema),
    cards: z.array(cardSchema),
    chapters: z.array(chapterSchema),
    logs: z.array(logSchema),
    purchases: z.array(purchaseSchema),
  })
  .meta({ id: "SyncedChanges" });

const collectionSchema = changesSchema.keyof();

export const COLLECTIONS = collectionSchema.options;

export const rankSchema = z
  .enum(["discipulus", "tiro", "miles", "centurio", "magister"])
  .meta({ id: "Rank" });

const summarySchema = z
  .object({
    rank: rankSchema,
    streakDays: z.int().min(0).max(99_999),
    streakExpiresAt: timestampSchema.nullable(),
  })
  .meta({ id: "ProgressSummary", description: "What the app derives for other learners to see" });

export const downloadQuerySchema = z.object({ cursor: z.coerce.number().int().min(0).default(0) });

export const replacementSchema = z.object({
  syncEpoch: z.int().min(1),
  // `parseChanges` validates each record, so that an invalid one does not fail the request.
  changes: z.record(collectionSchema, z.array(z.unknown()).default([])),
  summary: summarySchema,
});

export const uploadSchema = replacementSchema.extend({ cursor: z.int().min(0) });

export const syncPageSchema = z
  .object({
    syncEpoch: z.int(),
    cursor: z.int().describe("The cursor for the next request"),
    hasMore: z.boolean().describe("Whether GET /sync has more to return after `cursor`"),
    changes: changesSchema,
    summary: summarySchema,
  })
  .meta({ id: "SyncPage" });

const rejectionSchema = z
  .object({ collection: collectionSchema, index: z.int(), message: z.string() })
  .meta({ id: "Rejection" });

export const uploadResultSchema = z
  .object({ ...syncPageSchema.shape, rejected: z.array(rejectionSchema) })
  .meta({ id: "UploadResult" });

export const replacementResultSchema = uploadResultSchema
  .pick({ syncEpoch: true, rejected: true })
  .meta({ id: "ReplacementResult" });

export type Collection = z.infer<typeof collectionSchema>;
export type Changes = z.infer<typeof changesSchema>;
export type SyncRecord = Changes[Collection][number];
export type ProgressSummary = z.infer<typeof summarySchema>;
export type Replacement = z.infer<typeof replacementSchema>;
export type Upload = z.infer<typeof uploadSchema>;
export type SyncPage = z.infer<typeof syncPageSchema>;
export type Rejection = z.infer<typeof rejectionSchema>;
export type UploadResult = z.infer<typeof uploadResultSchema>;
export type ReplacementResult = z.infer<typeof replacementResultSchema>;
