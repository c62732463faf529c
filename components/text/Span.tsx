import type { ReactNode } from "react";
import { Text as NativeText } from "react-native";

import type { ColorName } from "@/constants/colors";
import { FONTS } from "@/constants/typography";
import { useTheme } from "@/hooks/useTheme";

type SpanProps = { color?: ColorName; font?: keyof typeof FONTS; children: ReactNode };

/** An inline run inside `Text`. It inherits every attribute that it does not set. */
export function Span({ color, font, children }: SpanProps): ReactNode {
  const { colors } = useTheme();

  return (
    <NativeText style={[color && { color: colors[color] }, font && { fontFamily: FONTS[font] }]}>
      {children}
    </NativeText>
  );
}
