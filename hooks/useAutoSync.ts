import { useEffect } from "react";
import { AppState } from "react-native";

import { useAppContext } from "./useAppContext";

/** Restores the session and starts automatic sync, which includes foreground and background. */
export function useAutoSync(): void {
  const { account, sync } = useAppContext().stores;

  useEffect(() => {
    const stopAutoSync = sync.getState().startAutoSync();
    // Syncing on "background" sends the answers of a session that was left without a log.
    const subscription = AppState.addEventListener("change", (status) => {
      if (status === "active" || status === "background") {
        void sync.getState().requestSync();
      }
    });
    void account.getState().restoreSession();
    return () => {
      subscription.remove();
      stopAutoSync();
    };
  }, [account, sync]);
}
