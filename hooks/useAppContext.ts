import { createContext, use } from "react";

import type { AppEnvironment } from "@/components/app-root/types";
import type { Stores } from "@/stores/createStores";

type AppContextValue = AppEnvironment & { stores: Stores };

export const AppContext = createContext<AppContextValue | null>(null);

export function useAppContext(): AppContextValue {
  const value = use(AppContext);
  if (!value) {
    throw new Error("useAppContext was called outside AppProvider");
  }
  return value;
}
