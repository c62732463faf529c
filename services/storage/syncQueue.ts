import type { SyncedChanges } from "@/domain/progress";

type RecordListName = keyof SyncedChanges;
type SyncedRecord = SyncedChanges[RecordListName][number];

/** The stored form of a part of the queue. */
export type UnsentIds = Partial<Record<RecordListName, readonly string[]>>;

/** Identifies a record of an uploaded batch. */
export type BatchIndex = Readonly<{ collection: RecordListName; index: number }>;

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
  /** Exported as unsent but never selected, so that each launch sends these records once. */
  private rejectedIds: Partial<Record<RecordListName, Set<string>>> = {};
  private lastSequence = 0;

  get sequence(): number {
    return this.lastSequence;
  }

  get size(): number {
    return RECORD_LIST_NAMES.reduce((sum, listName) => sum + this.sequencesById[listName].size, 0);
  }

  get rejectedCount(): number {
    return Object.values(this.rejectedIds).reduce((sum, ids) => sum + ids.size, 0);
  }

  enqueue(records: SyncedChanges): void {
    this.lastSequence++;
    for (const listName of RECORD_LIST_NAMES) {
      for (const id of records[listName].map(getRecordId)) {
        this.sequencesById[listName].set(id, this.lastSequence);
        this.rejectedIds[listName]?.delete(id);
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

  /** Call after `dequeue`. Skips a record that is still queued because of a later edit. */
  markRejected(records: SyncedChanges, indices: readonly BatchIndex[]): void {
    for (const { collection, index } of indices) {
      const id = getRecordId(records[collection][index]);
      if (!this.sequencesById[collection].has(id)) {
        (this.rejectedIds[collection] ??= new Set()).add(id);
      }
    }
  }

  clear(): void {
    this.rejectedIds = {};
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

  /** Returns the ids of those `records` that are queued or rejected. */
  exportIds(records: Partial<SyncedChanges>): UnsentIds {
    const unsentIds: UnsentIds = {};
    for (const listName of RECORD_LIST_NAMES) {
      const sequences = this.sequencesById[listName];
      const ids = (records[listName] ?? [])
        .map(getRecordId)
        .filter((id) => sequences.has(id) || this.rejectedIds[listName]?.has(id));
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
