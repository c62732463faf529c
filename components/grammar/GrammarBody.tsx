import RenderHtml from "@native-html/render";
import { memo, type ReactNode } from "react";
import { useWindowDimensions } from "react-native";

import { SPACING } from "@/constants/layout";
import { FONTS, TYPE_SCALE } from "@/constants/typography";
import { useTheme } from "@/hooks/useTheme";

type GrammarBodyProps = { html: string };

/** Memoised because RenderHtml rebuilds its engine whenever a style prop changes identity. */
export const GrammarBody = memo(function GrammarBody({ html }: GrammarBodyProps): ReactNode {
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const blockStyle = { marginTop: SPACING.xs, marginBottom: SPACING.sm };

  return (
    <RenderHtml
      source={{ html }}
      contentWidth={width}
      systemFonts={Object.values(FONTS)}
      baseStyle={{ ...TYPE_SCALE.body, lineHeight: 26, color: colors.textPrimary }}
      tagsStyles={{
        p: blockStyle,
        ul: { ...blockStyle, paddingLeft: SPACING.lg },
        ol: { ...blockStyle, paddingLeft: SPACING.xl },
        li: { marginBottom: SPACING.xs, paddingLeft: SPACING.xs },
        // Each style is its own font file; a weight or slant on top would select the system font on Android.
        strong: { fontFamily: FONTS.bold, fontWeight: "normal" },
        em: { fontFamily: FONTS.italic, fontStyle: "normal", color: colors.primary },
      }}
    />
  );
});
