import { StorageReadError } from "./errors";

export type JsonObject = Record<string, unknown>;

export function isJsonObject(value: unknown): value is JsonObject {
  return typeof value === "object" && value !== null && !Array.isArray(value);
}

/** Parses the `json` stored under `key`. Throws `StorageReadError` unless it is an object. */
export function parseJsonObject(key: string, json: string | null): JsonObject {
  let value: unknown;
  try {
    value = json === null ? null : JSON.parse(json);
  } catch (cause) {
    throw new StorageReadError("corrupt", `Value of key "${key}" is not valid JSON`, { cause });
  }
  if (!isJsonObject(value)) {
    throw new StorageReadError("corrupt", `Value of key "${key}" is not a JSON object`);
  }
  return value;
}
