import { type ApiClient, getErrorCode } from "../api";
import type { TokenStore } from "./types";

/** Neither method rejects: a token that cannot be stored or revoked expires on the server. */
type RevocationQueue = {
  /** Stores `token` and resolves without waiting for the server. */
  revokeToken: (token: string) => Promise<void>;
  sendRevocations: () => Promise<void>;
};

/** Keeps the token of an ended session until the server has revoked it, also across launches. */
export function createRevocationQueue(api: ApiClient, tokenStore: TokenStore): RevocationQueue {
  let pendingTokens: Promise<Set<string>> | undefined;

  function loadTokens(): Promise<Set<string>> {
    pendingTokens ??= tokenStore
      .readPendingRevocations()
      .catch(logFailure)
      .then((tokens) => new Set(tokens ?? []));
    return pendingTokens;
  }

  function saveTokens(tokens: ReadonlySet<string>): Promise<void> {
    return tokenStore.writePendingRevocations([...tokens]).catch(logFailure);
  }

  async function sendRevocations(): Promise<void> {
    const tokens = await loadTokens();
    for (const token of tokens) {
      const errorCode = await api.signOut(token).then(() => null, getErrorCode);
      if (errorCode === null || errorCode === "unauthorized") {
        tokens.delete(token);
        await saveTokens(tokens);
      }
    }
  }

  return {
    async revokeToken(token) {
      await saveTokens((await loadTokens()).add(token));
      void sendRevocations();
    },
    sendRevocations,
  };
}

function logFailure(error: unknown): void {
  console.warn(`Accessing the pending revocations failed: ${String(error)}`);
}
