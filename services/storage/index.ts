export { StorageReadError, StorageWriteError } from "./errors";
export type { KeyValueStore } from "./keyValueStore";
export { ProgressRepository } from "./progressRepository";
export type { SyncAccount } from "./shardFormat";
export { type CacheEntry, type CacheName, ResponseCache } from "./responseCache";
