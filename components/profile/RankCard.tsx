import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useIsLargeText } from "@/hooks/useIsLargeText";
import { Card } from "@/components/card";
import { Mascot } from "@/components/mascot";
import { ProgressBar } from "@/components/progress-bar";
import { Text } from "@/components/text";
import { SPACING } from "@/constants/layout";
import { getRankProgress } from "@/domain/rewards";

type RankCardProps = { displayName: string; totalXp: number };

export function RankCard({ displayName, totalXp }: RankCardProps): ReactNode {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { rank, nextRank, remainingXp, fraction } = getRankProgress(totalXp);
  const progressText = nextRank
    ? t("profile.nextRank", { xp: remainingXp, rank: t(`common.ranks.${nextRank}`) })
    : t("profile.highestRank");

  return (
    <Card style={!isLargeText && styles.card}>
      <Mascot pose="idle" rank={rank} size={116} />
      <View style={!isLargeText && styles.details}>
        <Text role="heading" variant="title">
          {displayName}
        </Text>
        <Text variant="inscription" color="primary">
          {t(`common.ranks.${rank}`)}
        </Text>
        <ProgressBar label={t("common.progress")} fraction={fraction} style={styles.bar} />
        <Text variant="footnote" color="textMuted">
          {progressText}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: SPACING.sm,
    paddingVertical: SPACING.md,
  },
  details: { flex: 1 },
  bar: { marginVertical: 6 },
});
