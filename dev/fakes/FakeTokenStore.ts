import type { AuthSession } from "@/services/api";
import type { TokenStore } from "@/services/token-store/types";

export class FakeTokenStore implements TokenStore {
  session: AuthSession | null = null;

  async readSession(): Promise<AuthSession | null> {
    return this.session;
  }

  async writeSession(session: AuthSession): Promise<void> {
    this.session = session;
  }

  async deleteSession(): Promise<void> {
    this.session = null;
  }
}
