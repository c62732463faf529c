import { useEffect } from "react";

import { useAppContext } from "./useAppContext";
import { useOnForeground } from "./useOnForeground";

/** Restores the session, then syncs on launch, on foreground, on reconnect and after a session. */
export function useAutoSync(): void {
  const { account, sync } = useAppContext().stores;

  useOnForeground(() => void sync.getState().requestSync());
  useEffect(() => {
    const stopAutoSync = sync.getState().startAutoSync();
    void account.getState().restoreSession();
    return stopAutoSync;
  }, [account, sync]);
}
