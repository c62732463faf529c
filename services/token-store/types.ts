import type { AuthSession } from "../api";

export type TokenStore = {
  readSession: () => Promise<AuthSession | null>;
  writeSession: (session: AuthSession) => Promise<void>;
  deleteSession: () => Promise<void>;
  /** The tokens of ended sessions that the server has not yet revoked. */
  readPendingRevocations: () => Promise<string[]>;
  writePendingRevocations: (tokens: string[]) => Promise<void>;
};
