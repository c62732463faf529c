import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from "react-native-reanimated";

import { BossEmblem } from "@/components/artwork";
import { Card } from "@/components/card";
import { LearnerMascot } from "@/components/learner-mascot";
import { SessionHeader } from "@/components/screen";
import { Text } from "@/components/text";
import { SCREEN_MARGIN, SPACING } from "@/constants/layout";
import type { AnsweredItem } from "@/domain/exercises";
import { BOSS_ITEM_COUNT, BOSS_PASS_COUNT } from "@/domain/progress";
import { useServices } from "@/hooks/useServices";

import { BattleMeter } from "./BattleMeter";

type BossHeaderProps = {
  chapterId: number;
  answeredItems: readonly AnsweredItem[];
  /** True while the feedback of a correct answer is shown. */
  isHit: boolean;
};

const SHAKE_DEGREES = 22;

export function BossHeader({ chapterId, answeredItems, isHit }: BossHeaderProps): ReactNode {
  const { t } = useTranslation();
  const section = useServices().course.getSectionOfChapter(chapterId);
  const correctCount = answeredItems.filter((answeredItem) => answeredItem.isCorrect).length;
  const shakeDegrees = useSharedValue(0);
  const shakeStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${shakeDegrees.get()}deg` }],
  }));

  useEffect(() => {
    if (isHit) {
      shakeDegrees.set(
        withSequence(
          withTiming(SHAKE_DEGREES, { duration: 90 }),
          withSpring(0, { duration: 450, dampingRatio: 0.3 })
        )
      );
    }
  }, [isHit, shakeDegrees]);

  return (
    <>
      <SessionHeader fraction={answeredItems.length / BOSS_ITEM_COUNT} />
      <Card color="boss" style={styles.card}>
        <LearnerMascot pose={isHit ? "correct" : "boss"} hasHelmet size={68} />
        <View style={styles.score}>
          <Text variant="callout" font="bold" color="onBoss" isCentered maxFontSizeMultiplier={1.3}>
            {t("exercise.boss.score", { correctCount, passCount: BOSS_PASS_COUNT })}
          </Text>
          <BattleMeter correctCount={correctCount} answeredCount={answeredItems.length} />
        </View>
        <Animated.View style={shakeStyle}>
          <BossEmblem sectionId={section.id} size={60} />
        </Animated.View>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    marginHorizontal: SCREEN_MARGIN,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  score: { flex: 1, gap: 6 },
});
