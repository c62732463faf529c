import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { ColorName } from "@/constants/colors";
import { RADIUS } from "@/constants/layout";
import { useTheme } from "@/hooks/useTheme";

type RowBadgeProps = { color?: ColorName; children: ReactNode };

/** The disc at the leading edge of a list row. */
export function RowBadge({ color = "infoSurface", children }: RowBadgeProps): ReactNode {
  const { colors } = useTheme();
  return <View style={[styles.badge, { backgroundColor: colors[color] }]}>{children}</View>;
}

const styles = StyleSheet.create({
  badge: {
    width: 36,
    height: 36,
    borderRadius: RADIUS.pill,
    alignItems: "center",
    justifyContent: "center",
  },
});
