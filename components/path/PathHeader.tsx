import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { RewardIcon, type RewardIconName } from "@/components/icon";
import { ProgressBar } from "@/components/progress-bar";
import { Text } from "@/components/text";
import { RADIUS, SCREEN_MARGIN, SPACING } from "@/constants/layout";
import type { Rewards } from "@/domain/rewards";
import { useSetting } from "@/hooks/useSetting";
import { useTheme } from "@/hooks/useTheme";

import { MAX_ROW_FONT_SCALE } from "./pathLayout";

const TEXT_PROPS = { maxFontSizeMultiplier: MAX_ROW_FONT_SCALE };

export function PathHeader({ rewards }: { rewards: Rewards }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const goalXp = useSetting("dailyGoalXp");
  const { streak, bones, todayXp } = rewards;
  const rank = t(`common.ranks.${rewards.rank}`);

  return (
    <View
      style={[
        styles.header,
        {
          paddingTop: top + SPACING.md,
          backgroundColor: colors.surface,
          borderColor: colors.divider,
        },
      ]}
    >
      <View style={styles.row}>
        <Counter
          icon="flame"
          value={streak.streakDays}
          label={t("path.streak", { count: streak.streakDays })}
        />
        <Counter icon="bone" value={bones} label={t("path.bones", { count: bones })} />
        <View style={[styles.rank, { backgroundColor: colors.infoSurface }]}>
          <Text
            {...TEXT_PROPS}
            variant="footnote"
            font="inscription"
            color="info"
            aria-label={t("path.rank", { rank })}
          >
            {rank}
          </Text>
        </View>
      </View>
      <View style={styles.row}>
        <Text {...TEXT_PROPS} variant="callout" color="textMuted">
          {t("path.today")}
        </Text>
        <ProgressBar
          label={t("path.dailyGoal")}
          fraction={todayXp / goalXp}
          color={streak.isGoalMetToday ? "progress" : "reward"}
          style={styles.bar}
        />
        <Text {...TEXT_PROPS} variant="callout" font="bold">
          {t("path.goalProgress", { todayXp, goalXp })}
        </Text>
      </View>
    </View>
  );
}

type CounterProps = { icon: RewardIconName; value: number; label: string };

function Counter({ icon, value, label }: CounterProps): ReactNode {
  return (
    <View accessible role="img" aria-label={label} style={styles.counter}>
      <RewardIcon name={icon} />
      <Text {...TEXT_PROPS} variant="headline">
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: SPACING.sm,
    borderBottomWidth: 2,
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: SPACING.md,
  },
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: SPACING.md },
  counter: { flexDirection: "row", alignItems: "center", gap: SPACING.xs },
  rank: {
    marginLeft: "auto",
    borderRadius: RADIUS.pill,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  bar: { flex: 1 },
});
