import type { ReactNode } from "react";
import { Pressable, type StyleProp, StyleSheet, type ViewStyle } from "react-native";

import { Icon, type IconName } from "@/components/icon";
import { Text } from "@/components/text";
import type { ColorName } from "@/constants/colors";
import { MIN_TOUCH_SIZE, SPACING } from "@/constants/layout";

type TextButtonProps = {
  label: string;
  onPress: () => void;
  icon?: IconName;
  color?: ColorName;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function TextButton({
  label,
  onPress,
  icon,
  color = "info",
  isDisabled = false,
  style,
}: TextButtonProps): ReactNode {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      disabled={isDisabled}
      style={({ pressed }) => [styles.button, (pressed || isDisabled) && styles.dimmed, style]}
    >
      {icon && <Icon name={icon} size={20} color={color} />}
      <Text variant="headline" color={color} isCentered style={styles.label}>
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.xs,
  },
  dimmed: { opacity: 0.5 },
  label: { flexShrink: 1 },
});
