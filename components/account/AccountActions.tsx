import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

import { GroupedList, ListRow } from "@/components/grouped-list";
import { ErrorNotice } from "@/components/request-state";
import { useAccountStore } from "@/hooks/useAccountStore";
import { useAppContext } from "@/hooks/useAppContext";
import { useRequest } from "@/hooks/useRequest";
import { useTheme } from "@/hooks/useTheme";

export function AccountActions(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { services, stores } = useAppContext();
  const { status, signOut, deleteAccount } = useAccountStore((state) => state);
  const { isPending, errorCode, runRequest } = useRequest();

  async function confirmSignOut(): Promise<void> {
    const { unsentCount, rejectedCount } = stores.sync.getState();
    const count = unsentCount + rejectedCount;
    const isConfirmed = await services.dialogs.requestConfirmation({
      title: t("account.signOut.title"),
      message: count > 0 ? t("account.signOut.unsent", { count }) : t("account.signOut.message"),
      confirmLabel: t("account.signOut.label"),
      cancelLabel: t("common.cancel"),
      isDestructive: count > 0,
    });
    if (isConfirmed) {
      await signOut();
    }
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await services.dialogs.requestConfirmation({
      title: t("account.delete.title"),
      message: t("account.delete.message"),
      confirmLabel: t("account.delete.label"),
      cancelLabel: t("common.cancel"),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteAccount();
    }
  }

  if (status !== "signedIn" && status !== "expired") {
    return null;
  }
  return (
    <>
      {errorCode && <ErrorNotice code={errorCode} />}
      <GroupedList>
        <ListRow title={t("account.signOut.label")} onPress={() => runRequest(confirmSignOut)} />
        {status === "signedIn" && (
          <ListRow
            title={t("account.delete.label")}
            titleColor="incorrect"
            onPress={() => runRequest(confirmDeletion)}
          />
        )}
      </GroupedList>
      <ActivityIndicator animating={isPending} color={colors.textMuted} />
    </>
  );
}
