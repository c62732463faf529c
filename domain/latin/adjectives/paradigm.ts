import { hasFlag } from "../lexeme";
import {
  createIrregularParadigm,
  createRemoval,
  createUninflectedParadigm,
  type Override,
  type Paradigm,
  parseOverrides,
} from "../paradigm";
import type { Table } from "../table";
import type { Lexeme } from "../types";
import { createComparisonBlocks } from "./comparison";
import { inferDeclension, type Declension } from "./declension";
import {
  ADJECTIVES_WITHOUT_VOCATIVE,
  CONSONANT_STEMS_WITH_I_ABLATIVE,
  IRREGULAR_FORMS,
} from "./exceptions";

const PARTICLES = ["cumque", "que", "vīs", "libet"];

function getExceptionOverrides(lemma: string, stem: string): Override[] {
  const hasBothAblatives = lemma.endsWith("ns") || CONSONANT_STEMS_WITH_I_ABLATIVE.has(lemma);
  const overrides = hasBothAblatives
    ? parseOverrides({ "ablative singular": [`${stem}ī`, `${stem}e`] })
    : [];
  return [...overrides, ...parseOverrides(IRREGULAR_FORMS.get(lemma))];
}

/** Removes cells from the positive only, whereas an override would affect every degree. */
function getPositiveTable(lemma: string, { inflectionClass, table }: Declension): Table {
  // Of the consonant stems, only vetus has a neuter plural in -a.
  if (inflectionClass === "adjective-3-consonant" && lemma !== "vetus") {
    return table.filter((cell) => cell.ending !== "a");
  }
  return table;
}

/** Declines the adjective before an invariable particle: uterque, plērīque, quantuscumque. */
function createParticleParadigm(lexeme: Lexeme, particle: string): Paradigm {
  const principalParts = lexeme.principalParts.map((part) => part.slice(0, -particle.length));
  const { stem, table, isPluralOnly } = inferDeclension({ ...lexeme, principalParts });
  const cells = table
    .filter(
      ({ tags }) => !tags.includes("vocative") && !(isPluralOnly && tags.includes("singular"))
    )
    .map((cell) => ({
      ...cell,
      suffixes: cell.suffixes.map((suffix) => suffix + particle),
      ending: cell.ending + particle,
    }));
  return createIrregularParadigm(cells, stem);
}

/** Also declines the numerals and pronouns that follow an adjective declension. */
export function createAdjectiveParadigm(lexeme: Lexeme): Paradigm {
  const parts = lexeme.principalParts;
  if (parts.length === 1) {
    return createUninflectedParadigm(parts);
  }
  const particle = PARTICLES.find((candidate) => parts.every((part) => part.endsWith(candidate)));
  if (particle) {
    return createParticleParadigm(lexeme, particle);
  }

  const [lemma] = parts;
  const declension = inferDeclension(lexeme);
  const { inflectionClass, stem, isPluralOnly } = declension;
  const overrides = inflectionClass === "adjective-3-consonant" ? [createRemoval("adverb")] : [];
  overrides.push(...getExceptionOverrides(lemma, stem));
  if (isPluralOnly) {
    overrides.push(createRemoval("singular"));
  }
  if (isPluralOnly || hasFlag(lexeme, "noAdverb")) {
    overrides.push(createRemoval("adverb"));
  }
  if (ADJECTIVES_WITHOUT_VOCATIVE.has(lemma)) {
    overrides.push(createRemoval("vocative"));
  }
  const positive = { stem, table: getPositiveTable(lemma, declension) };
  const blocks = [positive, ...createComparisonBlocks(lexeme, declension)];
  return { inflectionClass, stem, blocks, overrides };
}
