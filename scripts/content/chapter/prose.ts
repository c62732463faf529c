import { Marked } from "marked";

import type { Language } from "@/domain/course";

import { catchError, checkCount, type ReportError } from "../source/errors";
import { splitTerms } from "../source/notation";
import { applyTypography } from "../source/typography";
import { requireSpelling } from "../tokens/candidates";
import type { Scope } from "../tokens/scope";

const WORD_COUNT = { min: 80, max: 200 };
const SUPPORTED_TOKEN_TYPES = [
  "paragraph",
  "space",
  "text",
  "escape",
  "em",
  "strong",
  "list",
  "list_item",
];

/** Converts the Markdown of a grammar unit to HTML, and checks the Latin in its italics. */
export function compileProse(
  source: string,
  language: Language,
  scope: Scope,
  getReporter: (lineIndex?: number) => ReportError
): string {
  const markdown = applyTypography(source, language).replace(/[ \t]+$/gm, "");
  const wordCount = splitTerms(markdown).filter((term) => /[\p{L}\d]/u.test(term)).length;
  checkCount(getReporter(), "words", wordCount, WORD_COUNT);

  const lines = markdown.split("\n");
  const converter = new Marked({
    walkTokens: ({ type, raw }) => {
      const [firstLine] = raw.split("\n");
      const report = getReporter(lines.findIndex((line) => line.includes(firstLine)));
      if (type === "em") {
        checkQuotedLatin(raw, scope, report);
      } else if (!SUPPORTED_TOKEN_TYPES.includes(type)) {
        report(`"${firstLine}": Markdown of type ${type} is not supported`);
      }
    },
  });
  return converter
    .parse(markdown, { async: false })
    .replace(/>\n(?=<\/?(p|ul|ol|li)\b|$)/g, ">")
    .replaceAll("\n", " ");
}

function checkQuotedLatin(markdown: string, scope: Scope, report: ReportError): void {
  for (const [text] of markdown.replace(/[*_]/g, "").matchAll(/[\p{L}-]+/gu)) {
    const isFragment = text.length === 1 || text.includes("-");
    if (!isFragment) {
      catchError(
        (message) => report(`"${text}" in italics: ${message}`),
        () => requireSpelling(text, scope)
      );
    }
  }
}
