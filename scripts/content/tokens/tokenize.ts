/** A word of a Latin line. `start` is its offset in the line without annotations. */
export type SourceToken = { text: string; start: number; annotation: string };

const TOKEN_PATTERN = /([\p{L}\p{M}\d]+)(?:\(([^()]*)\))?/gu;

/** Splits `source` into words and removes their annotations: `quod(qui)` becomes `quod`. */
export function tokenizeLatin(source: string): { la: string; tokens: SourceToken[] } {
  const tokens: SourceToken[] = [];
  let removedLength = 0;
  for (const match of source.matchAll(TOKEN_PATTERN)) {
    const [annotatedText, text, annotation = ""] = match;
    tokens.push({ text, start: match.index - removedLength, annotation });
    removedLength += annotatedText.length - text.length;
  }
  return { la: source.replace(TOKEN_PATTERN, "$1"), tokens };
}

export function areAdjacent(left: SourceToken, right: SourceToken): boolean {
  return right.start === left.start + left.text.length + 1;
}

export function isCapitalized(text: string): boolean {
  return /^\p{Lu}/u.test(text);
}
