import { createStore, type StoreApi } from "zustand/vanilla";

import type { VariantHistory } from "@/domain/mascot";

export type MascotStore = StoreApi<VariantHistory>;

export function createMascotStore(): MascotStore {
  return createStore<VariantHistory>(() => ({}));
}
