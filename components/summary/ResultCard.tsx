import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { BossEmblem } from "@/components/artwork";
import { BattleMeter } from "@/components/boss";
import { Card, StatCards } from "@/components/card";
import { ProgressBar } from "@/components/progress-bar";
import { Text } from "@/components/text";
import { SPACING } from "@/constants/layout";
import { BOSS_PASS_COUNT, MASTERY_THRESHOLD_PCT } from "@/domain/progress";
import type { SessionSummary } from "@/domain/summary";
import { useServices } from "@/hooks/useServices";
import { useSetting } from "@/hooks/useSetting";

type ResultCardProps = { summary: SessionSummary };

/** The part of the summary that depends on the session kind: flash score, battle result or mastery change. */
export function ResultCard({ summary: { log, mastery, flashBest } }: ResultCardProps): ReactNode {
  const { t } = useTranslation();
  const { course } = useServices();
  const language = useSetting("language");

  if (log.kind === "flash") {
    return (
      <StatCards
        stats={[
          { label: t("flash.score"), value: String(log.correct) },
          { label: t("flash.best"), value: String(flashBest) },
        ]}
      />
    );
  }
  if (!mastery) {
    return null;
  }

  const { chapterId, initialPct, finalPct, isMastered } = mastery;
  if (log.kind === "boss") {
    const section = course.getSectionOfChapter(chapterId);
    const missingCount = BOSS_PASS_COUNT - log.correct;
    return (
      <Card color="boss" style={styles.bossCard}>
        <BossEmblem sectionId={section.id} size={68} />
        <View style={styles.bossResult}>
          <Text variant="headline" color="onBoss">
            {section.bossOpponent[language]}
          </Text>
          <BattleMeter correctCount={log.correct} answeredCount={log.total} />
          <Text variant="callout" color="onBoss">
            {missingCount > 0
              ? t("summary.bossLost", { count: missingCount })
              : t("summary.bossWon")}
          </Text>
        </View>
      </Card>
    );
  }

  const title = t("summary.mastery", { chapterId });
  return (
    <Card>
      <View style={styles.heading}>
        <Text variant="headline" style={styles.title}>
          {title}
        </Text>
        <Text variant="callout" color="textMuted">
          {t("common.percent", { pct: initialPct })} →
        </Text>
        <Text variant="headline">{t("common.percent", { pct: finalPct })}</Text>
      </View>
      <ProgressBar
        label={title}
        initialFraction={initialPct / 100}
        fraction={finalPct / 100}
        markerFraction={MASTERY_THRESHOLD_PCT / 100}
      />
      <Text variant="callout" color="textMuted">
        {t(isMastered ? "summary.nextOpen" : "summary.nextLocked", {
          chapterId: chapterId + 1,
          pct: MASTERY_THRESHOLD_PCT,
        })}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  bossCard: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  bossResult: { flex: 1, gap: 6 },
  heading: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: 6 },
  title: { flexGrow: 1 },
});
