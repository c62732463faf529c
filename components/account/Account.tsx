import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { GroupedList, ListRow, SwitchRow } from "@/components/grouped-list";
import { BackHeader, Screen } from "@/components/screen";
import { useAccountStore } from "@/hooks/useAccountStore";
import { useProgressStore } from "@/hooks/useProgressStore";
import { useSetting } from "@/hooks/useSetting";

import { AccountActions } from "./AccountActions";
import { AccountGate } from "./AccountGate";
import { SyncStatusCard } from "./SyncStatusCard";

export function Account(): ReactNode {
  const { t } = useTranslation();
  const email = useAccountStore((state) => state.session?.email);
  const changeSettings = useProgressStore((state) => state.changeSettings);
  const isDiscoverable = useSetting("isDiscoverable");

  return (
    <Screen header={<BackHeader title={t("account.title")} />}>
      <AccountGate
        prompt={{
          pose: "reward",
          title: t("account.guest.title"),
          message: t("account.guest.message"),
        }}
      >
        <SyncStatusCard />
        <GroupedList>
          <ListRow title={t("account.email")} subtitle={email} />
          <SwitchRow
            title={t("account.discoverable.title")}
            subtitle={t(isDiscoverable ? "account.privacy" : "account.discoverable.off")}
            isOn={isDiscoverable}
            onChange={(isOn) => changeSettings({ isDiscoverable: isOn })}
          />
        </GroupedList>
      </AccountGate>
      <AccountActions />
    </Screen>
  );
}
