import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { RewardIcon, type RewardIconName } from "@/components/icon";
import { Text } from "@/components/text";
import { SPACING } from "@/constants/layout";

import { Card } from "./Card";

type StatCardsProps = { stats: { label: string; value: string; icon?: RewardIconName }[] };

const MIN_CARD_WIDTH = 84;

/** A row of figures. It wraps when the font scale leaves too little width. */
export function StatCards({ stats }: StatCardsProps): ReactNode {
  const { fontScale } = useWindowDimensions();

  return (
    <View style={styles.row}>
      {stats.map(({ label, value, icon }) => (
        <Card
          key={label}
          accessible
          aria-label={`${label}: ${value}`}
          style={[styles.card, { flexBasis: MIN_CARD_WIDTH * fontScale }]}
        >
          <Text variant="overline" color="textMuted" isCentered>
            {label}
          </Text>
          <View style={styles.value}>
            {icon && <RewardIcon name={icon} size={24} />}
            <Text variant="title">{value}</Text>
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  card: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "space-between",
    gap: 2,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.md,
  },
  value: { flexDirection: "row", alignItems: "center", gap: SPACING.xs },
});
