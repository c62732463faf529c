import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/card";
import { ProgressBar } from "@/components/progress-bar";
import { Text } from "@/components/text";
import { SPACING } from "@/constants/layout";
import type { ExerciseSkill } from "@/domain/exercises";
import { MASTERY_THRESHOLD_PCT } from "@/domain/progress";

type AccuracyCardProps = { accuracyPct: Record<ExerciseSkill, number | null>; note?: string };

const COMPARED_SKILLS = ["vocab", "form"] as const;

export function AccuracyCard({ accuracyPct, note }: AccuracyCardProps): ReactNode {
  const { t } = useTranslation();

  return (
    <Card>
      <Text role="heading" variant="overline" color="textMuted">
        {t("review.accuracy")}
      </Text>
      {COMPARED_SKILLS.map((skill) => {
        const pct = accuracyPct[skill] ?? 0;
        const label = t(`review.skills.${skill}`);
        return (
          <View key={skill} style={styles.row}>
            <Text style={styles.label}>{label}</Text>
            <ProgressBar
              label={label}
              fraction={pct / 100}
              color={pct >= MASTERY_THRESHOLD_PCT ? "progress" : "reward"}
              style={styles.bar}
            />
            <Text variant="callout" font="bold" style={styles.value}>
              {accuracyPct[skill] === null ? "–" : t("common.percent", { pct })}
            </Text>
          </View>
        );
      })}
      {note && (
        <Text variant="callout" color="textMuted">
          {note}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  label: { minWidth: 68 },
  bar: { flex: 1 },
  value: { minWidth: 46, textAlign: "right" },
});
