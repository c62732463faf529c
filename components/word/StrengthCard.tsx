import { differenceInCalendarDays, parseISO } from "date-fns";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/card";
import { LearnerMascot } from "@/components/learner-mascot";
import { Text } from "@/components/text";
import { SPACING } from "@/constants/layout";
import type { Word } from "@/domain/course";
import { getStrengthLevel } from "@/domain/scheduling";
import { useProgressStore } from "@/hooks/useProgressStore";

import { StrengthMeter } from "./StrengthMeter";
import { useReviewCard } from "./useReviewCard";

type StrengthCardProps = { word: Word };

const POSES_BY_LEVEL = ["idle", "think", "explain", "correct", "reward", "celebrate"] as const;

export function StrengthCard({ word }: StrengthCardProps): ReactNode {
  const { t } = useTranslation();
  const today = useProgressStore((state) => state.today);
  const card = useReviewCard(word);
  const level = getStrengthLevel(card);

  function formatNextReview(): string {
    if (!card) {
      return t("words.notPractised");
    }
    const dayCount = differenceInCalendarDays(card.dueAt, parseISO(today));
    return dayCount > 0 ? t("words.nextReview", { count: dayCount }) : t("words.dueToday");
  }

  return (
    <Card style={styles.card}>
      <LearnerMascot pose={POSES_BY_LEVEL[level]} size={64} />
      <View style={styles.body}>
        <View style={styles.heading}>
          <Text variant="headline">{t(`words.strength.level${level}`)}</Text>
          <Text variant="footnote" color="textMuted">
            {formatNextReview()}
          </Text>
        </View>
        <StrengthMeter level={level} style={styles.meter} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    paddingVertical: SPACING.sm,
    paddingLeft: SPACING.sm,
  },
  body: { flex: 1, gap: 6 },
  heading: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
    columnGap: SPACING.sm,
  },
  meter: { height: 10, gap: SPACING.xs },
});
