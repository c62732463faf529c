import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { withLazyMount } from "@/components/tab-navigator";
import { AccountGate } from "@/components/account";
import { ResourceView } from "@/components/request-state";
import { Screen } from "@/components/screen";
import { StateMessage } from "@/components/state-message";
import { useAppContext } from "@/hooks/useAppContext";
import { useResource } from "@/hooks/useResource";

import { LastWeekResult } from "./LastWeekResult";
import { LeagueHeader } from "./LeagueHeader";
import { Ranking } from "./Ranking";
import { TierShields } from "./TierShields";

export const League = withLazyMount(function League(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const resource = useResource(useAppContext().stores.league);

  return (
    <Screen>
      <AccountGate
        illustration={<TierShields />}
        prompt={{
          pose: "celebrate",
          title: t("league.guest.title"),
          message: t("league.guest.message"),
        }}
      >
        <ResourceView resource={resource}>
          {(league) => (
            <>
              <LeagueHeader league={league} onWeekEnded={resource.refreshData} />
              {league.lastWeek && <LastWeekResult result={league.lastWeek} />}
              {league.members.length > 0 ? (
                <Ranking league={league} />
              ) : (
                <StateMessage
                  pose="wave"
                  title={t("league.notJoined.title")}
                  message={t("league.notJoined.message")}
                  action={{
                    label: t("league.notJoined.action"),
                    onPress: () => router.navigate("/"),
                  }}
                />
              )}
              {league.members.length === 1 && (
                <StateMessage
                  pose="idle"
                  title={t("league.alone.title")}
                  message={t("league.alone.message")}
                />
              )}
            </>
          )}
        </ResourceView>
      </AccountGate>
    </Screen>
  );
});
