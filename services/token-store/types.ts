import type { AuthSession } from "../api";

export type TokenStore = {
  readSession: () => Promise<AuthSession | null>;
  writeSession: (session: AuthSession) => Promise<void>;
  deleteSession: () => Promise<void>;
};
