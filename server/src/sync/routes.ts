import { defineRoute, type Route } from "../http/route.ts";
import { downloadChanges } from "./download.ts";
import {
  changesSchema,
  downloadQuerySchema,
  replacementResultSchema,
  replacementSchema,
  syncPageSchema,
  uploadResultSchema,
  uploadSchema,
} from "./schemas.ts";
import { replaceProgress, uploadChanges } from "./upload.ts";

const MEBIBYTE = 1024 * 1024;

export const syncRoutes: readonly Route[] = [
  defineRoute(
    {
      method: "get",
      path: "/sync",
      summary: "Download a page of the records changed after a cursor",
      input: downloadQuerySchema,
      output: syncPageSchema,
    },
    ({ database }, { userId }, { cursor }) => downloadChanges(database, userId, cursor)
  ),
  defineRoute(
    {
      method: "put",
      path: "/sync",
      summary: "Merge a batch of records and return the winning versions",
      input: uploadSchema,
      documentedInput: uploadSchema.extend({ changes: changesSchema }).meta({ id: "Upload" }),
      maxBodyBytes: MEBIBYTE,
      output: uploadResultSchema,
      errors: ["stale_epoch", "stale_cursor"],
    },
    (context, { userId }, upload) => uploadChanges(context, userId, upload)
  ),
  defineRoute(
    {
      method: "post",
      path: "/sync/replace",
      summary: "Replace all records atomically and raise the sync epoch",
      input: replacementSchema,
      documentedInput: replacementSchema
        .extend({ changes: changesSchema })
        .meta({ id: "Replacement" }),
      maxBodyBytes: 10 * MEBIBYTE,
      output: replacementResultSchema,
      errors: ["stale_epoch", "rate_limited"],
    },
    async (context, { userId }, replacement) => {
      await context.rateLimiter.consume("replacePerUser", userId);
      return replaceProgress(context, userId, replacement);
    }
  ),
];
