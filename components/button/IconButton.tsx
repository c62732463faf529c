import type { ReactNode } from "react";
import { Pressable, StyleSheet } from "react-native";

import { Icon, type IconName } from "@/components/icon";
import type { ColorName } from "@/constants/colors";
import { MIN_TOUCH_SIZE, RADIUS } from "@/constants/layout";
import { useTheme } from "@/hooks/useTheme";

type IconButtonProps = { icon: IconName; label: string; onPress: () => void; color?: ColorName };

export function IconButton({ icon, label, onPress, color }: IconButtonProps): ReactNode {
  const { colors } = useTheme();

  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      style={({ pressed }) => [styles.button, pressed && { backgroundColor: colors.divider }]}
    >
      <Icon name={icon} color={color} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: RADIUS.pill,
    alignItems: "center",
    justifyContent: "center",
  },
});
