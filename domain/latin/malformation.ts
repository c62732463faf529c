import { ADJECTIVE_TABLES, ADVERB_TABLES } from "./adjectives/tables";
import { getParadigm } from "./inflection";
import { isNoun } from "./lexeme";
import { NOUN_TABLES } from "./nouns/tables";
import { foldLetters, normalizeInput } from "./spelling";
import type { Table } from "./table";
import {
  REGULAR_INFLECTION_CLASSES,
  type Form,
  type Lexeme,
  type Malformation,
  type RegularInflectionClass,
} from "./types";
import { REGULAR_CONJUGATIONS } from "./verbs/conjugations";
import { getPresentSystem } from "./verbs/presentSystem";

/** What learners add to a present stem to guess a perfect stem or a supine stem. */
const VERB_STEM_SUFFIXES = ["", "āv", "ēv", "īv", "u", "s", "āt", "ēt", "it", "t"];

const DECLENSION_TABLES: Readonly<Partial<Record<RegularInflectionClass, Table>>> = {
  ...NOUN_TABLES,
  "adjective-1-2": [...ADJECTIVE_TABLES["adjective-1-2"], ...ADVERB_TABLES.firstSecond],
  "adjective-3": [...ADJECTIVE_TABLES["adjective-3"], ...ADVERB_TABLES.third],
  "adjective-3-consonant": ADJECTIVE_TABLES["adjective-3-consonant"],
};

function getClassPrefix(lexeme: Lexeme): string {
  if (lexeme.pos === "verb") {
    return "verb-";
  }
  return isNoun(lexeme) ? "noun-" : "adjective-";
}

function getClassTables(inflectionClass: RegularInflectionClass): Table[] {
  const conjugation = REGULAR_CONJUGATIONS.find(
    (candidate) => candidate.inflectionClass === inflectionClass
  );
  return conjugation
    ? Object.values(getPresentSystem(conjugation))
    : [DECLENSION_TABLES[inflectionClass] ?? []];
}

function findClassEnding(inflectionClass: RegularInflectionClass, key: string): string | undefined {
  for (const table of getClassTables(inflectionClass)) {
    const cell = table.find((candidate) => candidate.key === key);
    if (cell) {
      return cell.isLemma ? undefined : cell.ending;
    }
  }
  return undefined;
}

/** A verb can keep its i before the foreign ending (audiēbit) or instead of its vowel (audībit). */
function getEndingSpellings(ending: string, lexeme: Lexeme): string[] {
  const letters = foldLetters(ending);
  return lexeme.pos === "verb" && letters.startsWith("eb")
    ? [letters, `i${letters}`, `i${letters.slice(1)}`]
    : [letters];
}

function findForeignEnding(
  word: string,
  lexeme: Lexeme,
  expectedForm: Form
): Malformation | undefined {
  const paradigm = getParadigm(lexeme);
  const stem = [expectedForm.stem, paradigm.stem]
    .map(foldLetters)
    .find((candidate) => candidate !== "" && word.startsWith(candidate));
  if (!stem) {
    return undefined;
  }
  const typedEnding = word.slice(stem.length);
  const ownClass = paradigm.inflectionClass.replace("-deponent", "");
  const classPrefix = getClassPrefix(lexeme);
  for (const inflectionClass of REGULAR_INFLECTION_CLASSES) {
    if (!inflectionClass.startsWith(classPrefix) || inflectionClass === ownClass) {
      continue;
    }
    const ending = findClassEnding(inflectionClass, expectedForm.key);
    if (ending && getEndingSpellings(ending, lexeme).includes(typedEnding)) {
      return { kind: "foreignEnding", inflectionClass, ending };
    }
  }
  return undefined;
}

/** Returns the word's other stems, and those that a learner derives by a rule that does not apply. */
function getMistakenStems(lexeme: Lexeme): string[] {
  const { stem, blocks } = getParadigm(lexeme);
  const [lemma] = lexeme.principalParts;
  const ownStems = blocks.map((block) => block.stem + (block.table[0]?.stemExtension ?? ""));
  if (lexeme.pos === "verb") {
    const [presentStem = stem] = ownStems;
    return [...ownStems, ...VERB_STEM_SUFFIXES.map((suffix) => presentStem + suffix)];
  }
  const syncopatedStem = lemma.replace(/er$/, "r");
  return [
    ...ownStems,
    lemma,
    lemma.slice(0, -1),
    lemma.slice(0, -2),
    `${lemma}n`,
    syncopatedStem,
    `${stem}issim`,
    `${lemma}issim`,
  ];
}

function findWrongStem(word: string, lexeme: Lexeme, expectedForm: Form): Malformation | undefined {
  const ending = foldLetters(expectedForm.ending);
  if (ending === "" || !word.endsWith(ending)) {
    return undefined;
  }
  const typedStem = word.slice(0, -ending.length);
  const stem = getMistakenStems(lexeme).find((candidate) => foldLetters(candidate) === typedStem);
  return stem ? { kind: "wrongStem", stem } : undefined;
}

/**
 * Explains a non-existent form that was typed for `expectedForm`: the right stem with the ending of
 * another class (rēgōrum), or the right ending on a wrong stem (agāvī).
 */
export function analyzeMalformation(
  text: string,
  lexeme: Lexeme,
  expectedForm: Form
): Malformation | undefined {
  const word = foldLetters(normalizeInput(text));
  if (expectedForm.spellings.some((spelling) => foldLetters(spelling) === word)) {
    return undefined;
  }
  return findForeignEnding(word, lexeme, expectedForm) ?? findWrongStem(word, lexeme, expectedForm);
}
