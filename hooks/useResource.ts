import { useFocusEffect } from "expo-router";
import { useCallback } from "react";
import { useStore } from "zustand";

import type { ResourceState, ResourceStore } from "@/stores/resourceStore";

import { useAppContext } from "./useAppContext";

/** Refreshes on focus, and after each sync while focused, which covers foreground and reconnect. */
export function useResource<Data>(store: ResourceStore<Data>): ResourceState<Data> {
  const { sync } = useAppContext().stores;

  useFocusEffect(
    useCallback(() => {
      const { refreshData } = store.getState();
      void refreshData();
      return sync.subscribe((state, previous) => {
        if (previous.isSyncing && !state.isSyncing) {
          void refreshData();
        }
      });
    }, [store, sync])
  );
  return useStore(store);
}
