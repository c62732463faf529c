export type NetworkMonitor = {
  /** Calls `listener` when the device connects or changes networks. Returns the unsubscribe function. */
  addConnectListener: (listener: () => void) => () => void;
};
