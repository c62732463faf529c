import type { AuthSession } from "@/services/api";
import type { TokenStore } from "@/services/token-store/types";

export class FakeTokenStore implements TokenStore {
  session: AuthSession | null = null;
  pendingRevocations: string[] = [];

  async readSession(): Promise<AuthSession | null> {
    return this.session;
  }

  async writeSession(session: AuthSession): Promise<void> {
    this.session = session;
  }

  async deleteSession(): Promise<void> {
    this.session = null;
  }

  async readPendingRevocations(): Promise<string[]> {
    return this.pendingRevocations;
  }

  async writePendingRevocations(tokens: string[]): Promise<void> {
    this.pendingRevocations = tokens;
  }
}
