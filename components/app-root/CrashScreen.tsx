import type { ErrorBoundaryProps } from "expo-router";
import { hideAsync } from "expo-splash-screen";
import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";

import { Screen } from "@/components/screen";
import { StateMessage } from "@/components/state-message";

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();

  useEffect(() => {
    void hideAsync();
  }, []);

  return (
    <Screen>
      <StateMessage
        pose="incorrect"
        title={t("common.crash.title")}
        message={t("common.crash.message")}
        action={{ label: t("common.retry"), onPress: () => void retry() }}
      />
    </Screen>
  );
}
