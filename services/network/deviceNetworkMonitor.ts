import { addNetworkStateListener } from "expo-network";

import type { NetworkMonitor } from "./types";

export const deviceNetworkMonitor: NetworkMonitor = {
  addConnectListener(listener) {
    const subscription = addNetworkStateListener(({ isConnected }) => {
      if (isConnected) {
        listener();
      }
    });
    return () => subscription.remove();
  },
};
