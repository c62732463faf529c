import type { Lexeme, LexemeFlag } from "./types";

export function hasFlag(lexeme: Lexeme, flag: LexemeFlag): boolean {
  return lexeme.flags?.includes(flag) ?? false;
}

export function isNoun(lexeme: Lexeme): boolean {
  return lexeme.pos === "noun" || lexeme.pos === "properNoun";
}

/** Returns the stem that yields `parts[i]` with each `endings[i]`, if there is one. */
export function findStem(parts: readonly string[], endings: readonly string[]): string | undefined {
  if (!parts[0].endsWith(endings[0])) {
    return undefined;
  }
  const stem = parts[0].slice(0, parts[0].length - endings[0].length);
  return endings.every((ending, index) => parts[index] === stem + ending) ? stem : undefined;
}

export function createWordSet(words: string): ReadonlySet<string> {
  return new Set(words.trim().split(/\s+/));
}
