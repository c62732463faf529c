import { requireUserRow } from "../accounts/tokens.ts";
import type { Database } from "../database/connection.ts";
import { createEmptyChanges } from "./changes.ts";
import type { Changes, Collection, ProgressSummary, SyncPage, SyncRecord } from "./schemas.ts";
import { SELECT_PAGE_SQL } from "./statements.ts";

const PAGE_SIZE = 1000;

type RecordRow = { collection: Collection; revision: number; record: SyncRecord };

type PageRow = {
  syncEpoch: number;
  revision: number;
  summary: ProgressSummary;
  records: RecordRow[];
};

export async function downloadChanges(
  database: Database,
  userId: string,
  cursor: number
): Promise<SyncPage> {
  const { rows } = await database.$client.query<PageRow>({
    name: "select_page",
    text: SELECT_PAGE_SQL,
    values: [userId, cursor, PAGE_SIZE],
  });
  const { syncEpoch, revision, summary, records } = requireUserRow(rows);
  const nextCursor = records.at(PAGE_SIZE - 1)?.revision ?? revision;
  return {
    syncEpoch,
    cursor: nextCursor,
    hasMore: nextCursor < revision,
    changes: groupRecordRows(records),
    summary,
  };
}

function groupRecordRows(rows: readonly RecordRow[]): Changes {
  const changes = createEmptyChanges();
  for (const { collection, record } of rows) {
    const records: SyncRecord[] = changes[collection];
    records.push(record);
  }
  return changes;
}
