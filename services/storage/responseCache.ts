import type { Timestamp } from "@/domain/progress";

import type { KeyValueStore } from "./keyValueStore";

/** Raise the version in a key when the shape of its response changes. */
const KEY_BY_NAME = { league: "cache/1/league", friends: "cache/1/friends" } as const;

export type CacheName = keyof typeof KEY_BY_NAME;
export type CacheEntry<Data> = Readonly<{ userId: string; fetchedAt: Timestamp; data: Data }>;

/** The last server responses, for display while offline. A storage failure is a cache miss. */
export class ResponseCache {
  private readonly store: KeyValueStore;

  constructor(store: KeyValueStore) {
    this.store = store;
  }

  async readEntry<Data>(name: CacheName): Promise<CacheEntry<Data> | null> {
    try {
      const json = await this.store.getItem(KEY_BY_NAME[name]);
      return json === null ? null : (JSON.parse(json) as CacheEntry<Data>);
    } catch (error) {
      logFailure(error);
      return null;
    }
  }

  writeEntry(name: CacheName, entry: CacheEntry<unknown>): Promise<void> {
    return this.store.setItem(KEY_BY_NAME[name], JSON.stringify(entry)).catch(logFailure);
  }

  clear(): Promise<void> {
    return this.store.multiRemove(Object.values(KEY_BY_NAME)).catch(logFailure);
  }
}

function logFailure(error: unknown): void {
  console.warn(`Accessing the response cache failed: ${String(error)}`);
}
