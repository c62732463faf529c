import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import type { ColorName } from "@/constants/colors";
import { RADIUS, SPACING } from "@/constants/layout";
import { useTheme } from "@/hooks/useTheme";

type CardProps = ViewProps & { color?: ColorName };

export function Card({ color = "surface", style, ...viewProps }: CardProps): ReactNode {
  const { colors } = useTheme();

  return <View style={[styles.card, { backgroundColor: colors[color] }, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, padding: SPACING.lg, gap: SPACING.sm },
});
