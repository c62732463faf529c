import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Text } from "@/components/text";
import type { League } from "@/services/api";

import { formatTimeLeft } from "./formatTimeLeft";
import { getTierName } from "./tierNames";
import { TierShields } from "./TierShields";
import { useMinuteClock } from "./useMinuteClock";

type LeagueHeaderProps = {
  league: League;
  /** Called each minute while the week shown has ended. */
  onWeekEnded: () => Promise<void>;
};

export function LeagueHeader({
  league: { tier, members, weekEndsAt },
  onWeekEnded,
}: LeagueHeaderProps): ReactNode {
  const { t } = useTranslation();
  const remainingMs = weekEndsAt - useMinuteClock();
  const timeLeft = formatTimeLeft(t, remainingMs);
  const count = members.filter(({ nextTier }) => nextTier > tier).length;

  useEffect(() => {
    if (remainingMs <= 0) {
      void onWeekEnded();
    }
  }, [remainingMs, onWeekEnded]);

  return (
    <>
      <TierShields tier={tier} />
      <View>
        <Text role="heading" variant="largeTitle" isCentered>
          {t("league.title", { name: getTierName(tier) })}
        </Text>
        <Text variant="footnote" color="textMuted" isCentered>
          {count > 0 ? `${t("league.promotionRule", { count })} · ${timeLeft}` : timeLeft}
        </Text>
      </View>
    </>
  );
}
