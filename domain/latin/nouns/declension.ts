import { findStem, hasFlag } from "../lexeme";
import { stripMacra } from "../spelling";
import type { Lexeme } from "../types";
import { CONSONANT_STEMS, MIXED_I_STEMS, PURE_I_STEMS } from "./exceptions";
import { NOUN_PATTERNS, NOUN_TABLES, type NounClass, type NounPattern } from "./tables";

export type Declension = Omit<NounPattern, "endings"> & { readonly stem: string };

const NEUTER_CLASS_PATTERN = /-(um|neuter)$/;

function createDeclension(inflectionClass: NounClass, stem: string): Declension {
  return { inflectionClass, stem, table: NOUN_TABLES[inflectionClass] };
}

function inferThirdDeclensionClass(lexeme: Lexeme, stem: string): NounClass {
  const [lemma] = lexeme.principalParts;
  if (lexeme.gender === "neuter") {
    const isIStem = lemma === `${stem}e` || /ā[lr]$/.test(stem) || hasFlag(lexeme, "pureIStem");
    return isIStem && !hasFlag(lexeme, "consonantStem") ? "noun-3-i-neuter" : "noun-3-neuter";
  }
  if (hasFlag(lexeme, "consonantStem")) {
    return "noun-3";
  }
  if (hasFlag(lexeme, "mixedIStem")) {
    return "noun-3-mixed";
  }
  if (hasFlag(lexeme, "pureIStem") || PURE_I_STEMS.has(lemma)) {
    return "noun-3-i";
  }
  if (CONSONANT_STEMS.has(lemma)) {
    return "noun-3";
  }
  const isParisyllabic = lemma === `${stem}is` || lemma === `${stem}ēs`;
  const endsInTwoConsonants = /[bcdfglmnprstv]{2}$/.test(stem);
  return isParisyllabic || endsInTwoConsonants || MIXED_I_STEMS.has(lemma)
    ? "noun-3-mixed"
    : "noun-3";
}

function findDeclension(lexeme: Lexeme): Declension | undefined {
  const parts = lexeme.principalParts;
  const [nominative, genitive] = parts;
  const neuterUsStem = lexeme.gender === "neuter" ? findStem(parts, ["us", "ī"]) : undefined;
  if (neuterUsStem) {
    return createDeclension("noun-2-um", neuterUsStem);
  }
  for (const pattern of NOUN_PATTERNS) {
    const stem = findStem(parts, pattern.endings);
    if (stem) {
      return { ...pattern, stem };
    }
  }
  // Names with a consonantal i are cited with the contracted genitive: Gāius, Gāī.
  if (findStem(parts, ["ius", "ī"])) {
    return createDeclension("noun-2-us", nominative.slice(0, -2));
  }
  if (findStem(parts, ["r", "rī"]) || findStem(parts, ["er", "rī"])) {
    return createDeclension("noun-2-er", genitive.slice(0, -1));
  }
  if (genitive.endsWith("is") && stripMacra(nominative[0]) === stripMacra(genitive[0])) {
    const stem = genitive.slice(0, -2);
    return createDeclension(inferThirdDeclensionClass(lexeme, stem), stem);
  }
  return undefined;
}

/** Infers the declension from nominative, genitive and gender. Throws if they contradict. */
export function inferDeclension(lexeme: Lexeme): Declension {
  const declension = findDeclension(lexeme);
  if (!declension) {
    throw new Error("nominative and genitive fit no declension");
  }
  const { inflectionClass } = declension;
  const isNeuterClass = NEUTER_CLASS_PATTERN.test(inflectionClass);
  if (inflectionClass !== "irregular" && isNeuterClass !== (lexeme.gender === "neuter")) {
    throw new Error(`gender "${lexeme.gender}" does not fit class ${inflectionClass}`);
  }
  return declension;
}
