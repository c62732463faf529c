/**
 * `unavailable`: the key-value store rejected a read. `corrupt`: a stored value is missing or
 * malformed. `newerFormat`: a later version of the app wrote the data.
 */
type StorageReadFailure = "unavailable" | "corrupt" | "newerFormat";

export class StorageReadError extends Error {
  readonly reason: StorageReadFailure;

  constructor(reason: StorageReadFailure, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = "StorageReadError";
    this.reason = reason;
  }
}

export class StorageWriteError extends Error {
  constructor(cause: unknown) {
    super(`Writing progress failed and remains pending: ${String(cause)}`, { cause });
    this.name = "StorageWriteError";
  }
}
