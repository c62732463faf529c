import type { Sentence } from "@/domain/course";

const QUOTES = {
  de: { double: "„“", single: "‚‘" },
  en: { double: "“”", single: "‘’" },
  la: { double: "“”", single: "‘’" },
};

/** Replaces straight quotes and apostrophes with the typographic ones of `language`. */
export function applyTypography(text: string, language: keyof Sentence): string {
  const { double, single } = QUOTES[language];
  const hasSingleQuotation = /(^|[\s(["])'/.test(text);
  return text
    .replace(/(?<=\p{L})'(?=\p{L})/gu, "’")
    .replace(/(?<=(^|[\s([])[*']*)"/g, double[0])
    .replaceAll('"', double[1])
    .replace(/(?<=^|[\s([„“])'/g, single[0])
    .replaceAll("'", hasSingleQuotation ? single[1] : "’");
}
