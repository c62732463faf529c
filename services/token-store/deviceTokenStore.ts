import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from "expo-secure-store";

import type { AuthSession } from "../api";
import type { TokenStore } from "./types";

const SESSION_KEY = "authSession";
const REVOCATIONS_KEY = "pendingRevocations";

export const deviceTokenStore: TokenStore = {
  readSession: () => readJson<AuthSession>(SESSION_KEY),
  writeSession: (session) => writeJson(SESSION_KEY, session),
  deleteSession: () => deleteItemAsync(SESSION_KEY),
  readPendingRevocations: async () => (await readJson<string[]>(REVOCATIONS_KEY)) ?? [],
  writePendingRevocations: (tokens) => writeJson(REVOCATIONS_KEY, tokens),
};

async function readJson<Value>(key: string): Promise<Value | null> {
  const json = await getItemAsync(key);
  return json === null ? null : (JSON.parse(json) as Value);
}

function writeJson(key: string, value: unknown): Promise<void> {
  return setItemAsync(key, JSON.stringify(value), {
    keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
}
