import { useFocusEffect } from "expo-router";
import type { TFunction } from "i18next";
import { type ReactNode, useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Text } from "@/components/text";
import { useServices } from "@/hooks/useServices";
import type { League } from "@/services/api";

import { getTierName } from "./tierNames";
import { TierShields } from "./TierShields";

const MINUTE_MS = 60_000;

type LeagueHeaderProps = { league: League };

export function LeagueHeader({
  league: { tier, members, weekEndsAt },
}: LeagueHeaderProps): ReactNode {
  const { t } = useTranslation();
  const timeLeft = formatTimeLeft(t, weekEndsAt - useMinuteClock());
  const count = members.filter(({ nextTier }) => nextTier > tier).length;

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

/** Returns the time, updated each minute while the screen is focused. */
function useMinuteClock(): number {
  const { getTime } = useServices();
  const [now, setNow] = useState(getTime);

  useFocusEffect(
    useCallback(() => {
      setNow(getTime());
      const timer = setInterval(() => setNow(getTime()), MINUTE_MS);
      return () => clearInterval(timer);
    }, [getTime])
  );
  return now;
}

function formatTimeLeft(t: TFunction, remainingMs: number): string {
  if (remainingMs <= 0) {
    return t("league.weekOver");
  }
  const totalMinutes = Math.ceil(remainingMs / MINUTE_MS);
  const totalHours = Math.floor(totalMinutes / 60);
  const counts = {
    days: Math.floor(totalHours / 24),
    hours: totalHours % 24,
    minutes: totalMinutes % 60,
  };
  const units: (keyof typeof counts)[] = counts.days > 0 ? ["days", "hours"] : ["hours", "minutes"];
  const duration = units
    .filter((unit) => counts[unit] > 0)
    .map((unit) => t(`league.${unit}`, { count: counts[unit] }))
    .join(" ");
  return t("league.timeLeft", { duration });
}
