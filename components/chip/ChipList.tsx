import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "@/components/text";
import { RADIUS, SPACING } from "@/constants/layout";
import { useTheme } from "@/hooks/useTheme";

type ChipListProps = { labels: readonly string[]; isCentered?: boolean };

export function ChipList({ labels, isCentered = false }: ChipListProps): ReactNode {
  const { colors } = useTheme();

  return (
    <View style={[styles.list, isCentered && styles.centered]}>
      {labels.map((label) => (
        <View key={label} style={[styles.chip, { backgroundColor: colors.infoSurface }]}>
          <Text variant="callout" font="bold" color="info">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
  centered: { justifyContent: "center" },
  chip: {
    maxWidth: "100%",
    borderRadius: RADIUS.tile,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
  },
});
