import { hasFlag } from "../lexeme";
import type { Block } from "../paradigm";
import { createTaggedTable } from "../table";
import type { Lexeme } from "../types";
import type { Declension } from "./declension";
import {
  ADJECTIVES_WITHOUT_COMPARATIVE,
  ADJECTIVES_WITHOUT_SUPERLATIVE,
  ADVERBS_IN_O,
  IRREGULAR_DEGREE_STEMS,
  SUPERLATIVES_IN_BILISSIMUS,
  SUPERLATIVES_IN_LIMUS,
  UNGRADABLE_ADJECTIVES,
} from "./exceptions";
import {
  ADVERB_TABLES,
  COMPARATIVE_TABLE,
  MINOR_TABLE,
  PLUS_TABLE,
  SUPERLATIVE_TABLE,
} from "./tables";

const ADVERB_IN_O_TABLE = createTaggedTable({ adverb: "ō" });

/** Proper adjectives, adjectives of material and lemmas that are superlatives. */
const UNGRADABLE_PATTERN = /^[A-ZĀĒĪŌŪ]|(eus|imus|rēmus)$|^(summus|īmus|prīmus)$/;

/** A stem in a vowel compares with magis and maximē; the u of qu is a consonant. */
const PERIPHRASTIC_PATTERN = /(i|[^q]u)us$/;

/** magnificus, benevolus and maledicus compare on a stem in -ent-. */
const ENT_STEM_PATTERN = /(ficus|[ei]volus|edicus)$/;

function isGradable(lexeme: Lexeme, { inflectionClass, isPluralOnly }: Declension): boolean {
  const [lemma] = lexeme.principalParts;
  if (lexeme.pos !== "adjective" || hasFlag(lexeme, "noComparison")) {
    return false;
  }
  if (isPluralOnly) {
    return lemma === "multī" || lemma === "paucī";
  }
  return (
    inflectionClass !== "adjective-pronominal" &&
    inflectionClass !== "adjective-comparative" &&
    !UNGRADABLE_ADJECTIVES.has(lemma) &&
    !UNGRADABLE_PATTERN.test(lemma)
  );
}

function createAdverbBlock(lemma: string, { inflectionClass, stem }: Declension): Block {
  if (ADVERBS_IN_O.has(lemma)) {
    return { stem, table: ADVERB_IN_O_TABLE, isIrregular: true };
  }
  if (inflectionClass.startsWith("adjective-1-2")) {
    return { stem, table: ADVERB_TABLES.firstSecond };
  }
  return { stem, table: /(nt|ert)$/.test(stem) ? ADVERB_TABLES.thirdAfterT : ADVERB_TABLES.third };
}

function createComparativeBlock(lemma: string, stem: string): Block {
  if (stem === "mult") {
    return { stem: "", table: PLUS_TABLE, isIrregular: true };
  }
  if (lemma === "parvus") {
    return { stem: "min", table: MINOR_TABLE, isIrregular: true };
  }
  const table = COMPARATIVE_TABLE;
  const irregularStem = ENT_STEM_PATTERN.test(lemma)
    ? `${stem}ent`
    : IRREGULAR_DEGREE_STEMS.get(lemma)?.comparative;
  return irregularStem ? { stem: irregularStem, table, isIrregular: true } : { stem, table };
}

function createSuperlativeBlock(lemma: string, stem: string): Block {
  const table = SUPERLATIVE_TABLE;
  const irregularStem = ENT_STEM_PATTERN.test(lemma)
    ? `${stem}entissim`
    : IRREGULAR_DEGREE_STEMS.get(lemma)?.superlative;
  if (irregularStem) {
    return { stem: irregularStem, table, isIrregular: true };
  }
  if (lemma.endsWith("er")) {
    return { stem: `${lemma}rim`, table };
  }
  if (lemma === "mātūrus") {
    const suffixes = new Map(table.map((cell) => [cell.key, cell.suffixes]));
    return { stem: "mātūrissim", table, variants: { stem: "mātūrrim", suffixes } };
  }
  return { stem: stem + (SUPERLATIVES_IN_LIMUS.has(lemma) ? "lim" : "issim"), table };
}

function hasSuperlative(lemma: string): boolean {
  return lemma.endsWith("bilis")
    ? SUPERLATIVES_IN_BILISSIMUS.has(lemma)
    : !ADJECTIVES_WITHOUT_SUPERLATIVE.has(lemma);
}

/** Returns the derived adverb, the comparative and the superlative, as far as the word has them. */
export function createComparisonBlocks(lexeme: Lexeme, declension: Declension): Block[] {
  if (!isGradable(lexeme, declension)) {
    return [];
  }
  const [lemma] = lexeme.principalParts;
  const blocks = [createAdverbBlock(lemma, declension)];
  if (PERIPHRASTIC_PATTERN.test(lemma)) {
    return blocks;
  }
  if (!ADJECTIVES_WITHOUT_COMPARATIVE.has(lemma)) {
    blocks.push(createComparativeBlock(lemma, declension.stem));
  }
  if (hasSuperlative(lemma)) {
    blocks.push(createSuperlativeBlock(lemma, declension.stem));
  }
  return blocks;
}
