import type { ReactNode } from "react";
import { type DimensionValue, Pressable, StyleSheet, View } from "react-native";

import { Icon } from "@/components/icon";
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from "@/constants/layout";
import { useTheme } from "@/hooks/useTheme";

type SpeechBubbleProps = {
  tail: "left" | "bottom";
  /** Distance of the tail from the top (left tail) or from the left (bottom tail). */
  tailOffset?: DimensionValue;
  /** Makes the bubble a button with a chevron. */
  onPress?: () => void;
  children: ReactNode;
};

const BORDER_WIDTH = 2;
const TAIL_SIZE = 16;
const TAIL_INSET = -(TAIL_SIZE + BORDER_WIDTH) / 2;

export function SpeechBubble({
  tail,
  tailOffset = "50%",
  onPress,
  children,
}: SpeechBubbleProps): ReactNode {
  const { colors } = useTheme();
  const marginStyle = tail === "left" ? styles.leftMargin : styles.bottomMargin;
  const tailStyle =
    tail === "left"
      ? [styles.leftTail, { top: tailOffset }]
      : [styles.bottomTail, { left: tailOffset }];

  function renderBubble(isPressed: boolean): ReactNode {
    const colorStyle = isPressed
      ? { backgroundColor: colors.infoSurface, borderColor: colors.info }
      : { backgroundColor: colors.surface, borderColor: colors.divider };
    return (
      <View style={[styles.bubble, marginStyle, colorStyle]}>
        <View style={[styles.tail, tailStyle, colorStyle]} />
        <View style={styles.row}>
          <View style={styles.content}>{children}</View>
          {onPress && (
            <View style={styles.chevron}>
              <Icon name="chevronRight" size={20} color="info" />
            </View>
          )}
        </View>
      </View>
    );
  }

  if (!onPress) {
    return renderBubble(false);
  }
  return (
    <Pressable role="button" onPress={onPress}>
      {({ pressed }) => renderBubble(pressed)}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  bubble: { borderWidth: BORDER_WIDTH, borderRadius: RADIUS.card },
  leftMargin: { marginLeft: 10 },
  bottomMargin: { marginBottom: 10 },
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  content: { flexGrow: 1, flexShrink: 1 },
  chevron: { marginLeft: SPACING.xs, marginRight: -SPACING.xs },
  tail: {
    position: "absolute",
    width: TAIL_SIZE,
    height: TAIL_SIZE,
    borderLeftWidth: BORDER_WIDTH,
    borderBottomWidth: BORDER_WIDTH,
    borderBottomLeftRadius: 4,
  },
  leftTail: { left: TAIL_INSET, marginTop: -TAIL_SIZE / 2, transform: [{ rotate: "45deg" }] },
  bottomTail: { bottom: TAIL_INSET, marginLeft: -TAIL_SIZE / 2, transform: [{ rotate: "-45deg" }] },
});
