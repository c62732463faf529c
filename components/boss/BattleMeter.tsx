import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { BOSS_ITEM_COUNT, BOSS_PASS_COUNT } from "@/domain/progress";
import { useTheme } from "@/hooks/useTheme";

type BattleMeterProps = { correctCount: number; answeredCount: number };

/** Correct answers fill from the left and wrong ones shrink segments from the right. A line marks the pass count. */
export function BattleMeter({ correctCount, answeredCount }: BattleMeterProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const attainableCount = BOSS_ITEM_COUNT - (answeredCount - correctCount);
  const label = t("exercise.boss.meter", {
    correctCount,
    answeredCount,
    passCount: BOSS_PASS_COUNT,
    itemCount: BOSS_ITEM_COUNT,
  });

  return (
    <View accessible role="progressbar" aria-label={label} style={styles.meter}>
      {Array.from({ length: BOSS_ITEM_COUNT }, (_, index) => (
        <View
          key={index}
          style={[
            styles.segment,
            { backgroundColor: index < correctCount ? colors.reward : colors.bossShadow },
            index >= attainableCount && { height: 3, backgroundColor: colors.onBoss },
          ]}
        />
      ))}
      <View style={[styles.marker, { backgroundColor: colors.onBoss }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { alignSelf: "stretch", flexDirection: "row", alignItems: "center" },
  segment: { flex: 1, height: 14, marginHorizontal: 1, borderRadius: 3 },
  marker: {
    position: "absolute",
    left: `${(BOSS_PASS_COUNT / BOSS_ITEM_COUNT) * 100}%`,
    top: -4,
    bottom: -4,
    width: 2,
    marginLeft: -1,
    borderRadius: 1,
  },
});
