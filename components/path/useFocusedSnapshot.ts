import { useIsFocused } from "expo-router";
import { useState } from "react";

import { useAppContext } from "@/hooks/useAppContext";
import { useProgressStore } from "@/hooks/useProgressStore";
import type { ProgressSnapshot } from "@/stores/progressStore";

/**
 * Returns the progress as of the last time the screen was focused. The screen therefore does not
 * render for each answer of a session, and it animates the changes when the learner returns.
 */
export function useFocusedSnapshot(): ProgressSnapshot {
  const { stores } = useAppContext();
  const isFocused = useIsFocused();
  const liveSnapshot = useProgressStore((state) => (isFocused ? state : null));
  const [snapshot, setSnapshot] = useState(() => stores.progress.getState());

  if (liveSnapshot && liveSnapshot !== snapshot) {
    setSnapshot(liveSnapshot);
  }
  return snapshot;
}
