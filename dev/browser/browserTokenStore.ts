import type { AuthSession } from "@/services/api";
import type { TokenStore } from "@/services/token-store/types";

const SESSION_KEY = "authSession";
const REVOCATIONS_KEY = "pendingRevocations";

/** A browser has no keychain. */
export const browserTokenStore: TokenStore = {
  readSession: async () =>
    JSON.parse(localStorage.getItem(SESSION_KEY) ?? "null") as AuthSession | null,
  writeSession: async (session) => localStorage.setItem(SESSION_KEY, JSON.stringify(session)),
  deleteSession: async () => localStorage.removeItem(SESSION_KEY),
  readPendingRevocations: async () =>
    JSON.parse(localStorage.getItem(REVOCATIONS_KEY) ?? "[]") as string[],
  writePendingRevocations: async (tokens) =>
    localStorage.setItem(REVOCATIONS_KEY, JSON.stringify(tokens)),
};
