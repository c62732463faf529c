import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { StateMessage } from "@/components/state-message";
import type { ErrorCode } from "@/services/api";

import { getErrorText } from "./errorText";

type RequestFailureProps = { code: ErrorCode; onRetry: () => void };

export function RequestFailure({ code, onRetry }: RequestFailureProps): ReactNode {
  const { t } = useTranslation();

  return (
    <StateMessage
      pose="listen"
      title={t(code === "network" ? "account.sync.offline" : "account.resource.failed")}
      message={getErrorText(t, code)}
      action={{ label: t("common.retry"), onPress: onRetry }}
    />
  );
}
