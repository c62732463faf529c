import type { TextStyle } from "react-native";

export const FONTS = {
  regular: "Literata_400Regular",
  italic: "Literata_400Regular_Italic",
  bold: "Literata_700Bold",
  /** Town names, ranks and Roman numerals only: Cinzel has no glyph for ȳ. */
  inscription: "Cinzel_700Bold",
} as const;

export const MAX_FONT_SCALE = 2;

export const TYPE_SCALE = {
  display: { fontFamily: FONTS.bold, fontSize: 36, lineHeight: 46 },
  largeTitle: { fontFamily: FONTS.bold, fontSize: 28, lineHeight: 36 },
  title: { fontFamily: FONTS.bold, fontSize: 21, lineHeight: 28 },
  headline: { fontFamily: FONTS.bold, fontSize: 17, lineHeight: 24 },
  large: { fontFamily: FONTS.regular, fontSize: 20, lineHeight: 28 },
  body: { fontFamily: FONTS.regular, fontSize: 17, lineHeight: 24 },
  callout: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 21 },
  footnote: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  overline: {
    fontFamily: FONTS.bold,
    fontSize: 12,
    lineHeight: 17,
    letterSpacing: 1.1,
    textTransform: "uppercase",
  },
  inscription: { fontFamily: FONTS.inscription, fontSize: 20, lineHeight: 27 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPE_SCALE;
