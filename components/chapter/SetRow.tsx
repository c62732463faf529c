import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { ListRow, RowBadge } from "@/components/grouped-list";
import { Icon } from "@/components/icon";
import { ProgressBar } from "@/components/progress-bar";
import { Text } from "@/components/text";
import { SPACING } from "@/constants/layout";
import type { ExerciseSet } from "@/domain/course";
import { MASTERY_THRESHOLD_PCT } from "@/domain/progress";
import { useServices } from "@/hooks/useServices";

type SetRowProps = { set: ExerciseSet; setNumber: number; masteryPct: number; onPress: () => void };

export function SetRow({ set, setNumber, masteryPct, onPress }: SetRowProps): ReactNode {
  const { t } = useTranslation();
  const { course } = useServices();
  const isMastered = masteryPct >= MASTERY_THRESHOLD_PCT;
  const name = t("chapter.set", { setNumber });
  const lemmas = set.wordIds.map((wordId) => course.getWord(wordId).lemma).join(", ");
  const percent = t("common.percent", { pct: masteryPct });

  return (
    <ListRow
      accessibilityLabel={`${name}: ${lemmas}. ${percent}`}
      onPress={onPress}
      leading={
        <RowBadge color={isMastered ? "reward" : "background"}>
          {isMastered ? (
            <Icon name="check" size={20} color="onReward" />
          ) : (
            <Text variant="headline" maxFontSizeMultiplier={1.2}>
              {setNumber}
            </Text>
          )}
        </RowBadge>
      }
      trailing={
        <Text variant="callout" color="textMuted" style={styles.percent}>
          {percent}
        </Text>
      }
    >
      <Text numberOfLines={1}>{lemmas}</Text>
      <ProgressBar label={name} fraction={masteryPct / 100} height={9} style={styles.bar} />
    </ListRow>
  );
}

const styles = StyleSheet.create({
  bar: { marginTop: SPACING.xs },
  percent: { minWidth: 42, textAlign: "right" },
});
