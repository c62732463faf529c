import { requireUserRow } from "../accounts/tokens.ts";
import type { Database } from "../database/connection.ts";
import { groupRecordRows, type RecordRow } from "./changes.ts";
import type { ProgressSummary, SyncPage } from "./schemas.ts";
import { SELECT_PAGE_SQL } from "./statements.ts";

const PAGE_SIZE = 1000;

type PageRow = {
  syncEpoch: number;
  revision: number;
  summary: ProgressSummary;
  records: (RecordRow & { revision: number })[];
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
