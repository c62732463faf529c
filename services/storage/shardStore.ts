import { StorageReadError } from "./errors";
import { parseJsonObject } from "./json";
import type { KeyValueStore } from "./keyValueStore";

/** JSON texts keyed by shard name. */
export type SerializedShards = ReadonlyMap<string, string>;

const FORMAT_VERSION = 1;
const KEY_PREFIX = "progress/";
const MANIFEST_KEY = `${KEY_PREFIX}manifest`;
const JOURNAL_NAME = "journal";

/** In UTF-16 code units. Android cannot read back a value of more than about 2 MB. */
const MAX_JOURNAL_LENGTH = 500_000;

function getGenerationPrefix(generation: number): string {
  return `${KEY_PREFIX}${generation}/`;
}

/** Joins `shards` into one JSON object without parsing or escaping their values again. */
function serializeJournal(shards: SerializedShards): string {
  const members = [...shards].map(([name, json]) => `${JSON.stringify(name)}:${json}`);
  return `{${members.join(",")}}`;
}

/**
 * Stores named JSON values, with multi-shard writes that are atomic if the process is killed.
 * `update` commits by writing a journal, `replace` by switching the manifest to a new generation
 * of keys. The caller completes `read` first and runs one call at a time.
 */
export class ShardStore {
  private readonly store: KeyValueStore;
  /** Null until the first write. */
  private generation: number | null = null;
  /** The shards of a journal that `read` found, which their own keys may not hold yet. */
  private recoveredShards = new Map<string, string>();

  constructor(store: KeyValueStore) {
    this.store = store;
  }

  /** Returns the parsed shards by name, and never writes. Rejects with `StorageReadError`. */
  async read(): Promise<Map<string, unknown>> {
    try {
      const generation = await this.readGeneration();
      return generation === null ? new Map() : await this.readShards(generation);
    } catch (cause) {
      if (cause instanceof StorageReadError) {
        throw cause;
      }
      const message = `Reading progress failed: ${String(cause)}`;
      throw new StorageReadError("unavailable", message, { cause });
    }
  }

  /** False when `shards` exceed the journal's size limit, in which case only `replace` is safe. */
  canUpdate(shards: SerializedShards): boolean {
    const values = [...this.recoveredShards.values(), ...shards.values()];
    return values.reduce((length, json) => length + json.length, 0) <= MAX_JOURNAL_LENGTH;
  }

  /** Writes `shards` and keeps all others. After a rejection, the next call must include them. */
  async update(shards: SerializedShards): Promise<void> {
    this.generation ??= await this.prepareGeneration();
    const journalKey = getGenerationPrefix(this.generation) + JOURNAL_NAME;
    const journal = new Map([...this.recoveredShards, ...shards]);

    await this.store.setItem(journalKey, serializeJournal(journal));
    await this.writeShards(this.generation, journal);
    await this.store.multiRemove([journalKey]);
    this.recoveredShards.clear();
  }

  /** Writes `shards` and removes all others. After a rejection, the next call must be `replace`. */
  async replace(shards: SerializedShards): Promise<void> {
    // The manifest is read again because a rejected manifest write may still have taken effect.
    const generation = (await this.prepareGeneration()) + 1;
    await this.writeShards(generation, shards);
    await this.writeManifest(generation);
    this.generation = generation;
    this.recoveredShards.clear();
    await this.removeOtherGenerations(generation);
  }

  private async listShardKeys(): Promise<string[]> {
    const keys = await this.store.getAllKeys();
    return keys.filter((key) => key.startsWith(KEY_PREFIX) && key !== MANIFEST_KEY);
  }

  /** Returns the manifest's generation, or null if nothing was ever written. */
  private async readGeneration(): Promise<number | null> {
    const json = await this.store.getItem(MANIFEST_KEY);
    if (json === null) {
      if ((await this.listShardKeys()).length === 0) {
        return null;
      }
      throw new StorageReadError("corrupt", `Shards exist but key "${MANIFEST_KEY}" is missing`);
    }

    const { formatVersion, generation } = parseJsonObject(MANIFEST_KEY, json);
    if (typeof formatVersion === "number" && formatVersion > FORMAT_VERSION) {
      const message = `Stored formatVersion ${formatVersion} is newer than ${FORMAT_VERSION}`;
      throw new StorageReadError("newerFormat", message);
    }
    if (formatVersion !== FORMAT_VERSION || typeof generation !== "number") {
      throw new StorageReadError("corrupt", `Manifest lacks formatVersion or generation: ${json}`);
    }
    return generation;
  }

  private async readShards(generation: number): Promise<Map<string, unknown>> {
    const prefix = getGenerationPrefix(generation);
    const journalKey = prefix + JOURNAL_NAME;
    const journalJson = (await this.store.getItem(journalKey)) ?? "{}";
    const journalEntries = Object.entries(parseJsonObject(journalKey, journalJson));
    const keys = (await this.listShardKeys()).filter(
      (key) => key.startsWith(prefix) && key !== journalKey
    );

    const shards = new Map(journalEntries);
    for (const [key, json] of await this.store.multiGet(keys)) {
      const name = key.slice(prefix.length);
      if (!shards.has(name)) {
        shards.set(name, parseJsonObject(key, json));
      }
    }
    this.recoveredShards = new Map(
      journalEntries.map(([name, value]) => [name, JSON.stringify(value)])
    );
    return shards;
  }

  /** Creates the manifest if there is none, and removes the keys of an interrupted `replace`. */
  private async prepareGeneration(): Promise<number> {
    const generation = await this.readGeneration();
    if (generation === null) {
      await this.writeManifest(1);
      return 1;
    }
    await this.removeOtherGenerations(generation);
    return generation;
  }

  private async writeManifest(generation: number): Promise<void> {
    const manifest = { formatVersion: FORMAT_VERSION, generation };
    await this.store.setItem(MANIFEST_KEY, JSON.stringify(manifest));
  }

  private async writeShards(generation: number, shards: SerializedShards): Promise<void> {
    const prefix = getGenerationPrefix(generation);
    for (const [name, json] of shards) {
      await this.store.setItem(prefix + name, json);
    }
  }

  private async removeOtherGenerations(generation: number): Promise<void> {
    const prefix = getGenerationPrefix(generation);
    const staleKeys = (await this.listShardKeys()).filter((key) => !key.startsWith(prefix));
    if (staleKeys.length > 0) {
      await this.store.multiRemove(staleKeys);
    }
  }
}
