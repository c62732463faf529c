import type { SyncedChanges } from "@/domain/progress";

type RecordListName = keyof SyncedChanges;
type SyncedRecord = SyncedChanges[RecordListName][number];

/** The stored form of a part of the queue. */
export type UnsentIds = Partial<Record<RecordListName, readonly string[]>>;

export const RECORD_LIST_NAMES = ["settings", "logs", "purchases", "chapters", "cards"] as const;

/** Returns an id that is unique within the record's list. */
export function getRecordId(record: SyncedRecord): string {
  if ("id" in record) {
    return record.id;
  }
  return "key" in record ? record.key : String(record.chapterId);
}

/**
 * The ids of the records that the server has not acknowledged. Each id holds the sequence number
 * of its last edit, so that an acknowledgement never removes an edit made after the batch was read.
 */
export class SyncQueue {
  private readonly sequencesById: Record<RecordListName, Map<string, number>> = {
    settings: new Map(),
    logs: new Map(),
    purchases: new Map(),
    chapters: new Map(),
    cards: new Map(),
  };
  private lastSequence = 0;

  get sequence(): number {
    return this.lastSequence;
  }

  get size(): number {
    return RECORD_LIST_NAMES.reduce((sum, listName) => sum + this.sequencesById[listName].size, 0);
  }

  enqueue(records: SyncedChanges): void {
    this.lastSequence++;
    for (const listName of RECORD_LIST_NAMES) {
      for (const record of records[listName]) {
        this.sequencesById[listName].set(getRecordId(record), this.lastSequence);
      }
    }
  }

  /** Removes `records`, except those enqueued again after `sequence`. */
  dequeue(records: SyncedChanges, sequence: number): void {
    for (const listName of RECORD_LIST_NAMES) {
      const sequences = this.sequencesById[listName];
      for (const id of records[listName].map(getRecordId)) {
        if ((sequences.get(id) ?? 0) <= sequence) {
          sequences.delete(id);
        }
      }
    }
  }

  clear(): void {
    for (const listName of RECORD_LIST_NAMES) {
      this.sequencesById[listName].clear();
    }
  }

  /** Returns at most `maxRecordCount` of the queued `records`. Logs precede the purchases they fund. */
  selectRecords(records: SyncedChanges, maxRecordCount: number): SyncedChanges {
    let capacity = maxRecordCount;
    const takeRecords = <Item extends SyncedRecord>(
      list: readonly Item[],
      sequences: ReadonlyMap<string, number>
    ): Item[] => {
      const taken = list.filter((record) => sequences.has(getRecordId(record))).slice(0, capacity);
      capacity -= taken.length;
      return taken;
    };
    return {
      settings: takeRecords(records.settings, this.sequencesById.settings),
      logs: takeRecords(records.logs, this.sequencesById.logs),
      purchases: takeRecords(records.purchases, this.sequencesById.purchases),
      chapters: takeRecords(records.chapters, this.sequencesById.chapters),
      cards: takeRecords(records.cards, this.sequencesById.cards),
    };
  }

  /** Returns the ids of those `records` that are queued. */
  exportIds(records: Partial<SyncedChanges>): UnsentIds {
    const unsentIds: UnsentIds = {};
    for (const listName of RECORD_LIST_NAMES) {
      const sequences = this.sequencesById[listName];
      const ids = (records[listName] ?? []).map(getRecordId).filter((id) => sequences.has(id));
      if (ids.length > 0) {
        unsentIds[listName] = ids;
      }
    }
    return unsentIds;
  }

  importIds(unsentIds: UnsentIds): void {
    for (const listName of RECORD_LIST_NAMES) {
      for (const id of unsentIds[listName] ?? []) {
        this.sequencesById[listName].set(id, this.lastSequence);
      }
    }
  }
}
