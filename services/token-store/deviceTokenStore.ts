import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from "expo-secure-store";

import type { AuthSession } from "../api";
import type { TokenStore } from "./types";

const SESSION_KEY = "authSession";

export const deviceTokenStore: TokenStore = {
  async readSession() {
    const json = await getItemAsync(SESSION_KEY);
    return json === null ? null : (JSON.parse(json) as AuthSession);
  },
  writeSession: (session) =>
    setItemAsync(SESSION_KEY, JSON.stringify(session), {
      keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    }),
  deleteSession: () => deleteItemAsync(SESSION_KEY),
};
