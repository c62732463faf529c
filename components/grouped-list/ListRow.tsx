import type { ReactNode } from "react";
import { Pressable, StyleSheet, View } from "react-native";

import { useIsLargeText } from "@/hooks/useIsLargeText";
import { Icon } from "@/components/icon";
import { Text } from "@/components/text";
import type { ColorName } from "@/constants/colors";
import { SPACING } from "@/constants/layout";
import { useTheme } from "@/hooks/useTheme";

type ListRowProps = {
  title?: string;
  titleColor?: ColorName;
  subtitle?: string;
  value?: string;
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  /** Shown below the title and subtitle. */
  children?: ReactNode;
  accessibilityLabel?: string;
  isExpanded?: boolean;
  onPress?: () => void;
};

export function ListRow({
  title,
  titleColor,
  subtitle,
  value,
  leading,
  trailing,
  children,
  accessibilityLabel,
  isExpanded,
  onPress,
}: ListRowProps): ReactNode {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const valueText = value && (
    <Text variant="callout" color="textMuted" style={!isLargeText && styles.value}>
      {value}
    </Text>
  );
  const content = (
    <>
      {leading}
      <View style={styles.body}>
        {title && (
          <Text variant="headline" color={titleColor}>
            {title}
          </Text>
        )}
        {subtitle && (
          <Text variant="callout" color="textMuted">
            {subtitle}
          </Text>
        )}
        {isLargeText && valueText}
        {children}
      </View>
      {!isLargeText && valueText}
      {trailing ??
        (onPress && (
          <Icon name={isExpanded ? "chevronDown" : "chevronRight"} size={18} color="textMuted" />
        ))}
    </>
  );

  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-expanded={isExpanded}
      onPress={onPress}
      style={({ pressed }) => [styles.row, pressed && { backgroundColor: colors.divider }]}
    >
      {content}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  body: { flex: 1 },
  value: { maxWidth: "45%", textAlign: "right" },
});
