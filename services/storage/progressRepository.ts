import type { Language } from "@/domain/course";
import { createEmptyProgress, listRecords, mergeChanges } from "@/domain/progress";
import type { LearnerProgress, ProgressChanges, SyncedChanges } from "@/domain/progress";

import { StorageWriteError } from "./errors";
import type { KeyValueStore } from "./keyValueStore";
import type { SyncAccount } from "./shardFormat";
import {
  listAllShardNames,
  listChangedShardNames,
  PROFILE_SHARD_NAME,
  restoreState,
  serializeShards,
  type StoredState,
} from "./sharding";
import { ShardStore } from "./shardStore";
import type { BatchIndex } from "./syncQueue";

/** Unsent records of `userId`, as they were when the sync queue stood at `sequence`. */
type SyncBatch = Readonly<{ userId: string; sequence: number; changes: SyncedChanges }>;

/**
 * Holds the learner's progress, its account and the sync queue, in memory and in storage.
 *
 * Each mutator changes memory synchronously and returns the promise of an atomic write. If that
 * rejects with `StorageWriteError`, the change stays pending and the next write includes it.
 * Every method except `load` fails until `load` has succeeded.
 */
export class ProgressRepository {
  private readonly shardStore: ShardStore;
  /** The progress of a fresh install. */
  readonly emptyProgress: LearnerProgress;
  private state: StoredState | null = null;
  private pendingShardNames = new Set<string>();
  private isReplacePending = false;
  private lastTask: Promise<unknown> = Promise.resolve();

  constructor(store: KeyValueStore, defaultLanguage: Language) {
    this.shardStore = new ShardStore(store);
    this.emptyProgress = createEmptyProgress(defaultLanguage);
  }

  /** Reads storage unless already loaded. Rejects with `StorageReadError`, and can be retried. */
  load(): Promise<LearnerProgress> {
    return this.runExclusively(async () => {
      this.state ??= restoreState(await this.shardStore.read(), this.emptyProgress);
      return this.state.progress;
    });
  }

  getProgress(): LearnerProgress {
    return this.getState().progress;
  }

  /** Returns null for a guest. */
  getAccount(): SyncAccount | null {
    return this.getState().account;
  }

  /** Saves a local edit, and queues it for sync if there is an account. */
  async save(changes: ProgressChanges): Promise<void> {
    const { account, queue } = this.getState();
    this.applyChanges(changes);
    if (account) {
      queue.enqueue(changes);
    }
    await this.flush();
  }

  /** Writes every pending change. */
  flush(): Promise<void> {
    return this.runExclusively(() => this.writePendingChanges());
  }

  /** Replaces progress, account and queue. `unsent` lists the records of `progress` to upload. */
  async replaceAll(
    progress: LearnerProgress,
    account: SyncAccount | null,
    unsent?: SyncedChanges
  ): Promise<void> {
    const { queue } = this.getState();
    queue.clear();
    if (account && unsent) {
      queue.enqueue(unsent);
    }
    this.state = { progress, account, queue };
    this.isReplacePending = true;
    await this.flush();
  }

  clear(): Promise<void> {
    return this.replaceAll(this.emptyProgress, null);
  }

  countUnsentRecords(): number {
    return this.getState().queue.size;
  }

  countRejectedRecords(): number {
    return this.getState().queue.rejectedCount;
  }

  /** Returns null if nothing is unsent. The records stay queued until acknowledged. */
  readSyncBatch(maxRecordCount: number): SyncBatch | null {
    const { progress, account, queue } = this.getState();
    if (!account || queue.size === 0) {
      return null;
    }
    const changes = queue.selectRecords(listRecords(progress), maxRecordCount);
    return { userId: account.userId, sequence: queue.sequence, changes };
  }

  /**
   * Dequeues the records of `batch` that were not edited since it was read, and merges the server's
   * `winners`. The `rejected` records are queued again at the next launch. Does nothing if the
   * progress no longer belongs to `batch.userId`.
   */
  async acknowledgeSyncBatch(
    batch: SyncBatch,
    winners: Partial<SyncedChanges>,
    rejected: readonly BatchIndex[] = []
  ): Promise<void> {
    const { account, queue } = this.getState();
    if (account?.userId !== batch.userId) {
      return;
    }
    queue.dequeue(batch.changes, batch.sequence);
    queue.markRejected(batch.changes, rejected);
    this.markShardsPending(batch.changes);
    this.applyChanges(winners);
    await this.flush();
  }

  /**
   * Saves downloaded `changes` together with the cursor in `account`. Does nothing if the progress
   * no longer belongs to `account.userId`.
   */
  async saveRemoteChanges(changes: SyncedChanges, account: SyncAccount): Promise<void> {
    const state = this.getState();
    if (state.account?.userId !== account.userId) {
      return;
    }
    this.applyChanges(changes);
    state.account = account;
    this.pendingShardNames.add(PROFILE_SHARD_NAME);
    await this.flush();
  }

  private getState(): StoredState {
    if (!this.state) {
      throw new Error("ProgressRepository was used before load() succeeded");
    }
    return this.state;
  }

  private applyChanges(changes: Partial<ProgressChanges>): void {
    const state = this.getState();
    state.progress = mergeChanges(state.progress, changes);
    this.markShardsPending(changes);
  }

  private markShardsPending(changes: Partial<ProgressChanges>): void {
    for (const name of listChangedShardNames(this.getProgress(), changes)) {
      this.pendingShardNames.add(name);
    }
  }

  /** Runs `task` after every earlier task has settled. */
  private runExclusively<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.lastTask.then(task, task);
    this.lastTask = result;
    return result;
  }

  private async writePendingChanges(): Promise<void> {
    const state = this.getState();
    const shardNames = this.pendingShardNames;
    if (shardNames.size === 0 && !this.isReplacePending) {
      return;
    }

    const changedShards = serializeShards(state, shardNames);
    const shouldReplace = this.isReplacePending || !this.shardStore.canUpdate(changedShards);
    this.pendingShardNames = new Set();
    this.isReplacePending = false;
    try {
      if (shouldReplace) {
        await this.shardStore.replace(serializeShards(state, listAllShardNames(state.progress)));
      } else {
        await this.shardStore.update(changedShards);
      }
    } catch (cause) {
      for (const name of shardNames) {
        this.pendingShardNames.add(name);
      }
      this.isReplacePending ||= shouldReplace;
      throw new StorageWriteError(cause);
    }
  }
}
