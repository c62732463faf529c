import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/button";
import { Card } from "@/components/card";
import { LearnerMascot } from "@/components/learner-mascot";
import { getSessionHref } from "@/components/navigation";
import { ProgressBar } from "@/components/progress-bar";
import { Text } from "@/components/text";
import type { MascotPose } from "@/domain/mascot";
import type { ReviewCard } from "@/domain/progress";
import type { ReviewTarget } from "@/domain/scheduling";

type DueCardProps = { dueCards: ReviewCard[]; target: ReviewTarget | null; pose: MascotPose };

const SKILLS = ["vocab", "form", "syntax"] as const;

export function DueCard({ dueCards, target, pose }: DueCardProps): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const skillCounts = SKILLS.flatMap((skill) => {
    const count = dueCards.filter((card) => card.skill === skill).length;
    return count > 0 ? [t(`review.counts.${skill}`, { count })] : [];
  });

  return (
    <Card color="infoSurface">
      <View style={styles.row}>
        <View style={styles.counts}>
          <Text variant="display" color="info" style={styles.total}>
            {dueCards.length}
          </Text>
          <Text variant="headline">{t("review.dueToday")}</Text>
          <Text variant="callout" color="textMuted">
            {skillCounts.join(", ")}
          </Text>
        </View>
        <LearnerMascot pose={pose} size={132} />
      </View>
      {target && (
        <>
          <Text variant="callout">
            {t(
              target.reviewedCount < target.targetCount ? "review.target" : "review.targetMet",
              target
            )}
          </Text>
          <ProgressBar
            label={t("common.progress")}
            fraction={target.reviewedCount / target.targetCount}
            color="info"
          />
        </>
      )}
      <Button
        label={t("review.start")}
        onPress={() => router.navigate(getSessionHref({ kind: "review" }))}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  counts: { flex: 1 },
  total: { fontSize: 48, lineHeight: 56 },
});
