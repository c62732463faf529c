import type { ReactNode } from "react";
import { type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from "react-native";

import { RaisedPressable } from "@/components/button";
import { Text } from "@/components/text";
import type { ColorName } from "@/constants/colors";
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from "@/constants/layout";
import { useTheme } from "@/hooks/useTheme";

const COLORS_BY_STATE = {
  default: { face: "surface", border: "divider", label: "textPrimary" },
  selected: { face: "infoSurface", border: "info", label: "info" },
  correct: { face: "correctSurface", border: "correct", label: "correct" },
  incorrect: { face: "incorrectSurface", border: "incorrect", label: "incorrect" },
} satisfies Record<string, Record<"face" | "border" | "label", ColorName>>;

export type TileState = keyof typeof COLORS_BY_STATE;

type TileProps = Omit<PressableProps, "style" | "children"> & {
  label: string;
  caption?: string;
  state?: TileState;
  style?: StyleProp<ViewStyle>;
  /** Drawn over the face, for example a result icon. */
  children?: ReactNode;
};

export function Tile({
  label,
  caption,
  state = "default",
  children,
  ...pressableProps
}: TileProps): ReactNode {
  const { colors } = useTheme();
  const colorNames = COLORS_BY_STATE[state];

  return (
    <RaisedPressable
      faceColor={colors[colorNames.face]}
      edgeColor={colors[colorNames.border]}
      borderRadius={RADIUS.tile}
      faceStyle={[
        styles.face,
        caption !== undefined && styles.captionedFace,
        { borderColor: colors[colorNames.border] },
      ]}
      {...pressableProps}
    >
      <Text variant="large" font={caption ? "bold" : "regular"} color={colorNames.label} isCentered>
        {label}
      </Text>
      {caption && (
        <Text variant="footnote" color="textMuted" isCentered>
          {caption}
        </Text>
      )}
      {children}
    </RaisedPressable>
  );
}

const styles = StyleSheet.create({
  face: { minHeight: MIN_TOUCH_SIZE, borderWidth: 2, paddingHorizontal: 14, paddingVertical: 6 },
  captionedFace: { paddingHorizontal: SPACING.xs, paddingVertical: SPACING.md },
});
