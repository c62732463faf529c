import { useIsFocused } from "expo-router";
import { useSyncExternalStore } from "react";

import type { ProgressSnapshot } from "@/stores/progressStore";

import { useAppContext } from "./useAppContext";

const skipSubscription = () => (): void => {};

/** Re-renders only while its screen is focused, so that a hidden tab does no work for each answer. */
export function useFocusedProgress(): ProgressSnapshot {
  const store = useAppContext().stores.progress;
  return useSyncExternalStore(useIsFocused() ? store.subscribe : skipSubscription, store.getState);
}
