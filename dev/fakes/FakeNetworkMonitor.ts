import type { NetworkMonitor } from "@/services/network/types";

export class FakeNetworkMonitor implements NetworkMonitor {
  private readonly listeners = new Set<() => void>();

  addConnectListener(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  emitConnect(): void {
    this.listeners.forEach((listener) => listener());
  }
}
