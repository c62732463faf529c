import { type ReactNode, useState } from "react";
import { I18nextProvider } from "react-i18next";
import { useStore } from "zustand";

import { AppContext } from "@/hooks/useAppContext";
import { I18N_BY_LANGUAGE } from "@/locales";
import { createStores } from "@/stores/createStores";

import type { AppEnvironment } from "./types";

type AppProviderProps = { environment: AppEnvironment; children: ReactNode };

export function AppProvider({ environment, children }: AppProviderProps): ReactNode {
  const [context] = useState(() => ({
    ...environment,
    stores: createStores(environment.services),
  }));
  const language = useStore(
    context.stores.progress,
    (state) => state.progress.settings.language.value
  );

  return (
    <AppContext value={context}>
      <I18nextProvider i18n={I18N_BY_LANGUAGE[language]}>{children}</I18nextProvider>
    </AppContext>
  );
}
