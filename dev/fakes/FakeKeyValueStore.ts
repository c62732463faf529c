import type { KeyValueStore } from "@/services/storage";

/** An in-memory `KeyValueStore` with settable failures. */
export class FakeKeyValueStore implements KeyValueStore {
  readonly entries: Map<string, string>;
  failReads = false;
  failWrites = false;
  /** The number of keys that can still be set or removed before every write fails. */
  remainingWriteCount = Infinity;

  constructor(entries: Iterable<readonly [string, string]> = []) {
    this.entries = new Map(entries);
  }

  async getItem(key: string): Promise<string | null> {
    this.checkRead();
    return this.entries.get(key) ?? null;
  }

  async getAllKeys(): Promise<string[]> {
    this.checkRead();
    return [...this.entries.keys()];
  }

  async multiGet(keys: readonly string[]): Promise<[string, string | null][]> {
    this.checkRead();
    return keys.map((key) => [key, this.entries.get(key) ?? null]);
  }

  async setItem(key: string, value: string): Promise<void> {
    this.checkWrite(key);
    this.entries.set(key, value);
  }

  async multiRemove(keys: readonly string[]): Promise<void> {
    for (const key of keys) {
      this.checkWrite(key);
      this.entries.delete(key);
    }
  }

  private checkRead(): void {
    if (this.failReads) {
      throw new Error("Simulated read failure");
    }
  }

  private checkWrite(key: string): void {
    if (this.failWrites || this.remainingWriteCount === 0) {
      throw new Error(`Simulated write failure for key "${key}"`);
    }
    this.remainingWriteCount--;
  }
}
