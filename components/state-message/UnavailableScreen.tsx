import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Screen } from "@/components/screen";
import { useGoBack } from "@/hooks/useGoBack";

import { StateMessage } from "./StateMessage";

/** Shown for a route that does not exist or whose content the learner has not reached. */
export function UnavailableScreen(): ReactNode {
  const { t } = useTranslation();
  const goBack = useGoBack();

  return (
    <Screen>
      <StateMessage
        pose="think"
        title={t("common.unavailable.title")}
        message={t("common.unavailable.message")}
        action={{ label: t("common.back"), onPress: goBack }}
      />
    </Screen>
  );
}
