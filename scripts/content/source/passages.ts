import type { Localized } from "@/domain/course";

import type { ReportError } from "./errors";
import { applyTypography } from "./typography";
import type { YamlFile, YamlPath } from "./yamlFile";

export type SourceLine = { text: string; report: ReportError };

/** A Latin line, still with its annotations, and the lines that belong to it. */
export type Passage = { latin: SourceLine; translations: Localized; extraLines: SourceLine[] };

/** Splits `text`, the value at `path` in `file`, at its blank lines. */
export function splitParagraphs(
  file: YamlFile<unknown>,
  path: YamlPath,
  text: string
): SourceLine[][] {
  const paragraphs: SourceLine[][] = [[]];
  for (const [lineIndex, line] of text.split("\n").entries()) {
    const lineText = line.trim().replace(/\s+/g, " ");
    if (lineText === "") {
      paragraphs.push([]);
    } else {
      paragraphs.at(-1)?.push({ text: lineText, report: file.getReporter(path, lineIndex) });
    }
  }
  return paragraphs.filter((lines) => lines.length > 0);
}

/** Reads paragraphs of a Latin, a German and an English line, then one line for each of `extraLineNames`. */
export function parsePassages(
  file: YamlFile<unknown>,
  path: YamlPath,
  text: string,
  extraLineNames: string[] = []
): Passage[] {
  const lineNames = ["Latin", "German translation", "English translation", ...extraLineNames];
  return splitParagraphs(file, path, text).flatMap((lines) => {
    const [latin, german, english, ...extraLines] = lines;
    if (lines.length !== lineNames.length) {
      latin.report(
        `expected ${lineNames.length} lines (${lineNames.join(", ")}) in a "|" block, found ${lines.length}`
      );
      return [];
    }
    return {
      latin: { ...latin, text: applyTypography(latin.text, "la") },
      translations: {
        de: applyTypography(german.text, "de"),
        en: applyTypography(english.text, "en"),
      },
      extraLines,
    };
  });
}
