import { findStem, hasFlag } from "../lexeme";
import { stripMacra } from "../spelling";
import type { Table } from "../table";
import type { Lexeme } from "../types";
import {
  CONSONANT_STEMS,
  CONSONANT_STEMS_WITH_I_ABLATIVE,
  PRONOMINAL_ADJECTIVES,
} from "./exceptions";
import { ADJECTIVE_TABLES, ONE_ENDING_TABLE, type AdjectiveClass } from "./tables";

export type Declension = {
  readonly inflectionClass: AdjectiveClass;
  readonly stem: string;
  readonly table: Table;
  readonly isPluralOnly?: boolean;
};

type Pattern = {
  readonly endings: readonly string[];
  readonly inflectionClass: AdjectiveClass;
  /** The letters of `endings` that belong to the stem. */
  readonly stemExtension?: string;
  readonly isPluralOnly?: boolean;
};

const PATTERNS: readonly Pattern[] = [
  { endings: ["us", "a", "um"], inflectionClass: "adjective-1-2" },
  { endings: ["us", "a", "ud"], inflectionClass: "adjective-pronominal" },
  { endings: ["ī", "ae", "a"], inflectionClass: "adjective-1-2", isPluralOnly: true },
  { endings: ["r", "ra", "rum"], inflectionClass: "adjective-1-2-er", stemExtension: "r" },
  { endings: ["er", "ra", "rum"], inflectionClass: "adjective-1-2-er", stemExtension: "r" },
  { endings: ["is", "e"], inflectionClass: "adjective-3" },
  { endings: ["is", "is", "e"], inflectionClass: "adjective-3" },
  { endings: ["r", "ris", "re"], inflectionClass: "adjective-3", stemExtension: "r" },
  { endings: ["er", "ris", "re"], inflectionClass: "adjective-3", stemExtension: "r" },
  { endings: ["ēs", "ia"], inflectionClass: "adjective-3", isPluralOnly: true },
  { endings: ["or", "us"], inflectionClass: "adjective-comparative" },
  { endings: ["or", "ōris"], inflectionClass: "adjective-comparative" },
];

function inferOneEndingDeclension(lexeme: Lexeme): Declension {
  const [lemma, genitive] = lexeme.principalParts;
  const isCitedWithGenitive =
    lexeme.principalParts.length === 2 &&
    genitive.endsWith("is") &&
    genitive !== lemma &&
    stripMacra(genitive).startsWith(stripMacra(lemma).slice(0, 2));
  if (!isCitedWithGenitive) {
    throw new Error("the parts fit no adjective declension");
  }

  const stem = genitive.slice(0, -2);
  if (
    hasFlag(lexeme, "consonantStem") ||
    CONSONANT_STEMS.has(lemma) ||
    CONSONANT_STEMS_WITH_I_ABLATIVE.has(lemma)
  ) {
    const inflectionClass = "adjective-3-consonant";
    return { inflectionClass, stem, table: ADJECTIVE_TABLES[inflectionClass] };
  }
  return { inflectionClass: "adjective-3", stem, table: ONE_ENDING_TABLE };
}

/** Infers the declension from the nominatives, or from nominative and genitive. */
export function inferDeclension(lexeme: Lexeme): Declension {
  const parts = lexeme.principalParts;
  for (const pattern of PATTERNS) {
    const stem = parts.length === pattern.endings.length && findStem(parts, pattern.endings);
    if (!stem) {
      continue;
    }
    const inflectionClass = PRONOMINAL_ADJECTIVES.has(parts[0])
      ? "adjective-pronominal"
      : pattern.inflectionClass;
    return {
      inflectionClass,
      stem: stem + (pattern.stemExtension ?? ""),
      table: ADJECTIVE_TABLES[inflectionClass],
      isPluralOnly: pattern.isPluralOnly,
    };
  }
  return inferOneEndingDeclension(lexeme);
}
