import { type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/icon";
import { SessionHeader } from "@/components/screen";
import { Text } from "@/components/text";
import { RADIUS, SPACING } from "@/constants/layout";
import { FLASH_DURATION_MS, getFlashRemainingMs } from "@/domain/exercises";
import { useServices } from "@/hooks/useServices";
import { useTheme } from "@/hooks/useTheme";

type FlashHeaderProps = { startedAt: number; score: number; onTimeout: () => void };

const TICK_INTERVAL_MS = 200;
const DURATION_SECONDS = FLASH_DURATION_MS / 1000;
const WARNING_SECONDS = 10;

/** Reads the clock on each tick instead of counting ticks, so that time in the background counts. */
export function FlashHeader({ startedAt, score, onTimeout }: FlashHeaderProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { getTime } = useServices();
  const [seconds, setSeconds] = useState(DURATION_SECONDS);

  useEffect(() => {
    const timer = setInterval(() => {
      const remainingMs = getFlashRemainingMs(startedAt, getTime());
      setSeconds(Math.ceil(remainingMs / 1000));
      if (remainingMs <= 0) {
        onTimeout();
      }
    }, TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [startedAt, getTime, onTimeout]);

  const trailing = (
    <>
      <Text
        role="timer"
        aria-label={t("flash.secondsLeft", { seconds })}
        variant="headline"
        style={styles.seconds}
      >
        {seconds}
      </Text>
      <View
        accessible
        aria-label={`${t("flash.score")}: ${score}`}
        style={[styles.score, { backgroundColor: colors.reward }]}
      >
        <Icon name="bolt" size={18} color="onReward" />
        <Text variant="headline" color="onReward">
          {score}
        </Text>
      </View>
    </>
  );
  return (
    <SessionHeader
      fraction={seconds / DURATION_SECONDS}
      color={seconds <= WARNING_SECONDS ? "primary" : "reward"}
      trailing={trailing}
    />
  );
}

const styles = StyleSheet.create({
  seconds: { minWidth: 24, textAlign: "right", fontVariant: ["tabular-nums"] },
  score: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    borderRadius: RADIUS.pill,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
  },
});
