import { createStore, type StoreApi } from "zustand/vanilla";

import type { LearnerProgress } from "@/domain/progress";
import { type ErrorCode, getErrorCode } from "@/services/api";
import { syncProgress } from "@/services/sync";
import type { Services } from "@/services/types";

import type { AccountStore } from "./accountStore";
import type { ProgressStore } from "./progressStore";

const FIRST_RETRY_DELAY_MS = 4000;
const MAX_RETRY_DELAY_MS = 300_000;

/** A change to one of these starts a sync. Cards and chapters travel with their session's log. */
const TRIGGER_FIELDS: readonly (keyof LearnerProgress)[] = ["logsByMonth", "purchases", "settings"];

export type SyncState = {
  isSyncing: boolean;
  /** Why the last sync failed, or null if it succeeded. */
  errorCode: ErrorCode | null;
  unsentCount: number;
  /** The records that the server has refused since launch. The next launch sends them again. */
  rejectedCount: number;
  /** Resolves after a sync that started no earlier than this call. Never rejects. */
  requestSync: () => Promise<void>;
  /** Syncs on launch, on sign-in, after a session and on reconnect, until the returned function is called. */
  startAutoSync: () => () => void;
};

export type SyncStore = StoreApi<SyncState>;

export function createSyncStore(
  services: Services,
  progressStore: ProgressStore,
  accountStore: AccountStore
): SyncStore {
  const { api, progressRepository: repository } = services;
  const { sendAuthorized, sendRevocations } = accountStore.getState();
  const isSignedIn = (): boolean => accountStore.getState().status === "signedIn";
  let lastRun = Promise.resolve();
  let isRunQueued = false;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  return createStore<SyncState>((set, get) => {
    async function runSync(): Promise<void> {
      isRunQueued = false;
      clearTimeout(retryTimer);
      void sendRevocations();
      if (!isSignedIn()) {
        return;
      }
      set({ isSyncing: true });
      try {
        await syncProgress({
          repository,
          chapters: services.course.chapters,
          getTime: services.getTime,
          downloadChanges: (cursor) =>
            sendAuthorized((token) => api.downloadChanges(token, cursor)),
          uploadChanges: (upload) => sendAuthorized((token) => api.uploadChanges(token, upload)),
          trackWrite: progressStore.getState().trackWrite,
        });
        failureCount = 0;
        set({ isSyncing: false, errorCode: null });
      } catch (error) {
        set({ isSyncing: false, errorCode: getErrorCode(error) });
        if (isSignedIn()) {
          retryTimer = setTimeout(
            get().requestSync,
            getRetryDelay(failureCount++, services.getRandom())
          );
        }
      }
    }

    function updateCounts(): void {
      set({
        unsentCount: repository.countUnsentRecords(),
        rejectedCount: repository.countRejectedRecords(),
      });
    }

    function handleProgressChange(progress: LearnerProgress, previous: LearnerProgress): void {
      updateCounts();
      const hasTrigger = TRIGGER_FIELDS.some((field) => progress[field] !== previous[field]);
      if (hasTrigger && get().unsentCount > 0) {
        void get().requestSync();
      }
    }

    function handleSessionChange(): void {
      failureCount = 0;
      set({ errorCode: null });
      updateCounts();
      void get().requestSync();
    }

    return {
      isSyncing: false,
      errorCode: null,
      unsentCount: 0,
      rejectedCount: 0,

      requestSync(): Promise<void> {
        if (!isRunQueued) {
          isRunQueued = true;
          lastRun = lastRun.then(runSync);
        }
        return lastRun;
      },

      startAutoSync(): () => void {
        updateCounts();
        const unsubscribeFunctions = [
          progressStore.subscribe((state, previous) =>
            handleProgressChange(state.progress, previous.progress)
          ),
          accountStore.subscribe((state, previous) => {
            if (state.session !== previous.session || previous.status === "loading") {
              handleSessionChange();
            }
          }),
          services.networkMonitor.addConnectListener(() => void get().requestSync()),
        ];
        return () => {
          clearTimeout(retryTimer);
          unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
        };
      },
    };
  });
}

/** Exponential backoff with jitter, so that devices do not return all at once after an outage. */
function getRetryDelay(failureCount: number, random: number): number {
  return Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS) * (1 - random / 2);
}
