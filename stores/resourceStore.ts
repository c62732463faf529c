import { createStore, type StoreApi } from "zustand/vanilla";

import { type ErrorCode, getErrorCode } from "@/services/api";
import type { CacheEntry, CacheName } from "@/services/storage";
import type { Services } from "@/services/types";

import type { AccountStore } from "./accountStore";

export type ResourceState<Data> = {
  /** The last response, possibly from an earlier launch. */
  entry: CacheEntry<Data> | null;
  /** Why the last refresh failed, or null if it succeeded. */
  errorCode: ErrorCode | null;
  isRefreshing: boolean;
  /** Never rejects. */
  refreshData: () => Promise<void>;
  /** Applies a change that the server has confirmed, and discards any refresh in progress. */
  updateData: (update: (data: Data) => Data) => void;
};

export type ResourceStore<Data> = StoreApi<ResourceState<Data>>;

/** A store for one server response of the signed-in user, which stays readable offline. */
export function createResourceStore<Data>(
  { responseCache, getTime }: Services,
  accountStore: AccountStore,
  cacheName: CacheName,
  fetchData: (token: string) => Promise<Data>
): ResourceStore<Data> {
  /** Raised by everything that makes a response in progress obsolete. */
  let version = 0;

  return createStore<ResourceState<Data>>((set, get) => {
    accountStore.subscribe(({ session }, previous) => {
      if (session !== previous.session) {
        version++;
        set({ entry: null, errorCode: null, isRefreshing: false });
      }
    });

    async function restoreEntry(): Promise<void> {
      const entry = await responseCache.readEntry<Data>(cacheName);
      if (entry && entry.userId === accountStore.getState().session?.userId && !get().entry) {
        set({ entry });
      }
    }

    function storeEntry(entry: CacheEntry<Data>): void {
      set({ entry, errorCode: null, isRefreshing: false });
      void responseCache.writeEntry(cacheName, entry);
    }

    return {
      entry: null,
      errorCode: null,
      isRefreshing: false,

      async refreshData(): Promise<void> {
        const { session, sendAuthorized } = accountStore.getState();
        if (!session) {
          return;
        }
        const requestVersion = ++version;
        set({ isRefreshing: true });
        if (!get().entry) {
          await restoreEntry();
        }
        try {
          const data = await sendAuthorized(fetchData);
          if (requestVersion === version) {
            storeEntry({ userId: session.userId, fetchedAt: getTime(), data });
          }
        } catch (error) {
          if (requestVersion === version) {
            set({ errorCode: getErrorCode(error), isRefreshing: false });
          }
        }
      },

      updateData(update): void {
        const { entry } = get();
        if (entry) {
          version++;
          storeEntry({ ...entry, data: update(entry.data) });
        }
      },
    };
  });
}
