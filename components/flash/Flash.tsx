import { type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useAnnouncement } from "@/hooks/useAnnouncement";
import { Button } from "@/components/button";
import { StatCards } from "@/components/card";
import { ExerciseSession } from "@/components/exercise";
import { Icon } from "@/components/icon";
import { MascotRow } from "@/components/learner-mascot";
import { ProgressRing } from "@/components/progress-ring";
import { BackHeader, Screen } from "@/components/screen";
import { MessageText } from "@/components/speech-bubble";
import { Text } from "@/components/text";
import { SPACING } from "@/constants/layout";
import { buildFlashSession, FLASH_DURATION_MS } from "@/domain/exercises";
import { useMascotMessage } from "@/hooks/useMascotMessage";
import { useProgressStore } from "@/hooks/useProgressStore";
import { useTheme } from "@/hooks/useTheme";

const COUNTDOWN_SECONDS = 3;

export function Flash(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const flashBest = useProgressStore((state) => state.rewards.flashBest);
  const message = useMascotMessage({ kind: "flashIntro" });
  /** Null until the learner starts the countdown. */
  const [remainingSeconds, setRemainingSeconds] = useState<number | null>(null);
  useAnnouncement(remainingSeconds ? String(remainingSeconds) : undefined);

  useEffect(() => {
    if (!remainingSeconds) {
      return undefined;
    }
    const timer = setTimeout(() => setRemainingSeconds(remainingSeconds - 1), 1000);
    return () => clearTimeout(timer);
  }, [remainingSeconds]);

  if (remainingSeconds === 0) {
    return <ExerciseSession buildSession={buildFlashSession} />;
  }

  const footer = (
    <Button
      label={t("flash.start")}
      isDisabled={remainingSeconds !== null}
      onPress={() => setRemainingSeconds(COUNTDOWN_SECONDS)}
    />
  );
  return (
    <Screen header={<BackHeader />} footer={footer} contentStyle={styles.content}>
      <View style={styles.heading}>
        <ProgressRing
          size={168}
          strokeWidth={10}
          fraction={(remainingSeconds ?? COUNTDOWN_SECONDS) / COUNTDOWN_SECONDS}
        >
          <View style={[styles.disc, { backgroundColor: colors.reward }]}>
            {remainingSeconds === null ? (
              <Icon name="bolt" size={76} color="onReward" />
            ) : (
              <Text role="alert" variant="display" color="onReward" style={styles.countdown}>
                {remainingSeconds}
              </Text>
            )}
          </View>
        </ProgressRing>
        <Text role="heading" variant="largeTitle">
          {t("flash.title")}
        </Text>
      </View>
      <MascotRow pose={message.pose}>
        <MessageText message={message} />
      </MascotRow>
      <StatCards
        stats={[
          { label: t("flash.seconds"), value: String(FLASH_DURATION_MS / 1000) },
          { label: t("flash.best"), value: flashBest > 0 ? String(flashBest) : "–" },
        ]}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: "center", gap: SPACING.xl },
  heading: { alignItems: "center", gap: SPACING.md },
  disc: {
    width: 132,
    height: 132,
    borderRadius: 66,
    alignItems: "center",
    justifyContent: "center",
  },
  countdown: { fontSize: 72, lineHeight: 92 },
});
