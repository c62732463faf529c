import { createStore, type StoreApi } from "zustand/vanilla";

import { type LearnerProgress, summarizeProgress } from "@/domain/progress";
import {
  ApiError,
  type AuthSession,
  type Credentials,
  type ResetConfirmation,
} from "@/services/api";
import {
  type CloudSnapshot,
  downloadSnapshot,
  keepCloudSide,
  mergeBothSides,
  type Migration,
  replaceCloudSide,
  revertReplacement,
  startNewAccount,
} from "@/services/sync";
import { createRevocationQueue } from "@/services/token-store/revocationQueue";
import type { Services } from "@/services/types";

import type { ProgressStore } from "./progressStore";

/** `expired`: the stored progress belongs to an account, and there is no valid token for it. */
type AccountStatus = "loading" | "guest" | "signedIn" | "expired";

export type ProgressChoice = "merge" | "cloud" | "device";

/** A sign-in that waits for a `ProgressChoice`, because device and cloud both have progress. */
type Conflict = Readonly<{
  session: AuthSession;
  cloud: CloudSnapshot;
  hasSentReplacement?: boolean;
}>;

export type AccountState = {
  status: AccountStatus;
  session: AuthSession | null;
  conflict: Conflict | null;
  /** Requires loaded progress. */
  restoreSession: () => Promise<void>;
  signUp: (credentials: Credentials) => Promise<void>;
  signIn: (credentials: Credentials) => Promise<void>;
  confirmPasswordReset: (confirmation: ResetConfirmation) => Promise<void>;
  /** While a choice is being applied, waits for that one and ignores `choice`. */
  resolveConflict: (choice: ProgressChoice) => Promise<void>;
  /** Has no effect while a choice is being applied. */
  cancelConflict: () => void;
  /** Clears the progress and the queue. Works offline too. */
  signOut: () => Promise<void>;
  /** Retries the revocation of tokens whose session ended offline. Never rejects. */
  sendRevocations: () => Promise<void>;
  deleteAccount: () => Promise<void>;
  /** Calls `sendRequest` with the token. Rejects if the session has changed by the response. */
  sendAuthorized: <Data>(sendRequest: (token: string) => Promise<Data>) => Promise<Data>;
};

export type AccountStore = StoreApi<AccountState>;

export function createAccountStore(services: Services, progressStore: ProgressStore): AccountStore {
  const { api, tokenStore, progressRepository: repository } = services;
  const { trackWrite } = progressStore.getState();
  const { revokeToken, sendRevocations } = createRevocationQueue(api, tokenStore);
  let pendingResolution: Promise<void> | null = null;

  function hasActivity(progress: LearnerProgress): boolean {
    return summarizeProgress(progress, services.course.chapters).lastActiveAt !== null;
  }

  return createStore<AccountState>((set, get) => {
    async function completeSignIn(session: AuthSession): Promise<void> {
      const ownerId = repository.getAccount()?.userId;
      if (ownerId === undefined) {
        await migrateGuest(session);
      } else if (ownerId === session.userId) {
        await tokenStore.writeSession(session);
        set({ status: "signedIn", session });
      } else {
        await revokeToken(session.token);
        throw createOwnerError(ownerId);
      }
    }

    async function migrateGuest(session: AuthSession): Promise<void> {
      const language = repository.getProgress().settings.language.value;
      const cloud = await downloadSnapshot(
        (cursor) => api.downloadChanges(session.token, cursor),
        language
      );
      if (!hasActivity(repository.getProgress())) {
        await applyMigration(session, (local) => keepCloudSide(local, cloud));
      } else if (!hasActivity(cloud.progress)) {
        await applyMigration(session, (local) => mergeBothSides(local, cloud));
      } else {
        set({ conflict: { session, cloud } });
      }
    }

    async function applyChoice(conflict: Conflict, choice: ProgressChoice): Promise<void> {
      const { session, cloud } = conflict;
      const context = { api, token: session.token, now: services.getTime() };
      let snapshot = cloud;
      if (choice === "device") {
        set({ conflict: { ...conflict, hasSentReplacement: true } });
        snapshot = await replaceCloudSide(repository.getProgress(), cloud, context);
      } else if (conflict.hasSentReplacement) {
        snapshot = await revertReplacement(cloud, context);
      }
      const createMigration = choice === "cloud" ? keepCloudSide : mergeBothSides;
      await applyMigration(session, (local) => createMigration(local, snapshot));
    }

    /** Stores the token first: without progress of its user, a stored token is ignored at launch. */
    async function applyMigration(
      session: AuthSession,
      createMigration: (local: LearnerProgress) => Migration
    ): Promise<void> {
      await tokenStore.writeSession(session);
      const { progress, revision, syncEpoch, unsent } = createMigration(repository.getProgress());
      const write = trackWrite(
        repository.replaceAll(progress, { userId: session.userId, revision, syncEpoch }, unsent)
      );
      set({ status: "signedIn", session, conflict: null });
      await write;
    }

    async function clearDevice(): Promise<void> {
      set({ status: "guest", session: null });
      await Promise.all([
        trackWrite(repository.clear()),
        tokenStore.deleteSession(),
        services.responseCache.clear(),
      ]);
    }

    return {
      status: "loading",
      session: null,
      conflict: null,
      sendRevocations,

      async restoreSession(): Promise<void> {
        const ownerId = repository.getAccount()?.userId;
        if (ownerId === undefined) {
          set({ status: "guest" });
          return;
        }
        // A restored backup has progress and no readable token. Signing in again repairs that.
        const session = await tokenStore.readSession().catch(() => null);
        set(session?.userId === ownerId ? { status: "signedIn", session } : { status: "expired" });
      },

      async signUp(credentials): Promise<void> {
        const ownerId = repository.getAccount()?.userId;
        if (ownerId !== undefined) {
          throw createOwnerError(ownerId);
        }
        await applyMigration(await api.signUp(credentials), startNewAccount);
      },

      signIn: async (credentials) => completeSignIn(await api.signIn(credentials)),
      confirmPasswordReset: async (confirmation) =>
        completeSignIn(await api.confirmPasswordReset(confirmation)),

      async resolveConflict(choice): Promise<void> {
        const { conflict } = get();
        if (!conflict) {
          return;
        }
        pendingResolution ??= applyChoice(conflict, choice).finally(() => {
          pendingResolution = null;
        });
        await pendingResolution;
      },

      cancelConflict(): void {
        const { conflict } = get();
        if (conflict && !pendingResolution) {
          void revokeToken(conflict.session.token);
          set({ conflict: null });
        }
      },

      async signOut(): Promise<void> {
        const { session } = get();
        if (session) {
          await revokeToken(session.token);
        }
        await clearDevice();
      },

      async deleteAccount(): Promise<void> {
        await get().sendAuthorized(api.deleteAccount);
        await clearDevice();
      },

      async sendAuthorized<Data>(sendRequest: (token: string) => Promise<Data>): Promise<Data> {
        const { status, session } = get();
        if (status !== "signedIn" || !session) {
          throw new ApiError("unauthorized", `Account status is "${status}", expected "signedIn"`);
        }
        const data = await sendRequest(session.token).catch((error: unknown) => {
          if (
            error instanceof ApiError &&
            error.code === "unauthorized" &&
            get().session === session
          ) {
            set({ status: "expired" });
          }
          throw error;
        });
        if (get().session !== session) {
          throw new ApiError("unauthorized", "The session changed during the request");
        }
        return data;
      },
    };
  });
}

function createOwnerError(ownerId: string): ApiError {
  return new ApiError("other_account", `The stored progress belongs to userId ${ownerId}`);
}
