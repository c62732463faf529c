import type { ReactNode } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";

import type { ColorName } from "@/constants/colors";
import { FONTS, MAX_FONT_SCALE, TYPE_SCALE, type TextVariant } from "@/constants/typography";
import { useTheme } from "@/hooks/useTheme";

export type TextProps = NativeTextProps & {
  variant?: TextVariant;
  color?: ColorName;
  font?: keyof typeof FONTS;
  isCentered?: boolean;
};

/** Headings stop growing at this size, so that a long word still fits the screen width. */
const MAX_FONT_SIZE = 44;

export function Text({
  variant = "body",
  color = "textPrimary",
  font,
  isCentered = false,
  style,
  ...textProps
}: TextProps): ReactNode {
  const { colors } = useTheme();
  const typeStyle = TYPE_SCALE[variant];

  return (
    <NativeText
      maxFontSizeMultiplier={Math.min(MAX_FONT_SCALE, MAX_FONT_SIZE / typeStyle.fontSize)}
      style={[
        typeStyle,
        { color: colors[color] },
        font && { fontFamily: FONTS[font] },
        isCentered && { textAlign: "center" },
        style,
      ]}
      {...textProps}
    />
  );
}
