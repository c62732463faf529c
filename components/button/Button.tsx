import type { ReactNode } from "react";
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from "react-native";

import { Icon, type IconName } from "@/components/icon";
import { Text } from "@/components/text";
import type { ColorName } from "@/constants/colors";
import { BUTTON_HEIGHT, MIN_TOUCH_SIZE, SPACING } from "@/constants/layout";
import { useTheme } from "@/hooks/useTheme";

import { RaisedPressable } from "./RaisedPressable";

type ButtonColors = { face: ColorName; edge: ColorName; label: ColorName };

const COLORS_BY_TONE = {
  primary: { face: "primary", edge: "primaryShadow", label: "onAccent" },
  secondary: { face: "surface", edge: "divider", label: "textPrimary" },
  correct: { face: "correct", edge: "correctShadow", label: "onAccent" },
  incorrect: { face: "incorrect", edge: "incorrectShadow", label: "onAccent" },
  reward: { face: "reward", edge: "rewardShadow", label: "onReward" },
} satisfies Record<string, ButtonColors>;
const DISABLED_COLORS: ButtonColors = { face: "divider", edge: "divider", label: "textMuted" };

type ButtonProps = {
  label: string;
  onPress: () => void;
  tone?: keyof typeof COLORS_BY_TONE;
  icon?: IconName;
  isCompact?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  onPress,
  tone = "primary",
  icon,
  isCompact = false,
  isDisabled = false,
  isLoading = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const colorNames = isDisabled ? DISABLED_COLORS : COLORS_BY_TONE[tone];

  return (
    <RaisedPressable
      onPress={onPress}
      disabled={isDisabled || isLoading}
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      faceColor={colors[colorNames.face]}
      edgeColor={colors[colorNames.edge]}
      borderRadius={BUTTON_HEIGHT / 2}
      style={style}
      faceStyle={[
        styles.face,
        isCompact && styles.compactFace,
        tone === "secondary" && { borderWidth: 1.5, borderColor: colors.divider },
      ]}
    >
      {isLoading && <ActivityIndicator color={colors[colorNames.label]} />}
      {icon && !isLoading && <Icon name={icon} size={21} color={colorNames.label} />}
      <Text variant="headline" color={colorNames.label} isCentered style={styles.label}>
        {label}
      </Text>
    </RaisedPressable>
  );
}

const styles = StyleSheet.create({
  face: {
    minHeight: BUTTON_HEIGHT,
    flexDirection: "row",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.sm,
  },
  compactFace: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SPACING.lg },
  label: { flexShrink: 1 },
});
