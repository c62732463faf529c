import { hasFlag } from "../lexeme";
import {
  createIrregularParadigm,
  createListedParadigm,
  createRemoval,
  createUninflectedParadigm,
  generateForms,
  type Override,
  type Paradigm,
  parseOverrides,
} from "../paradigm";
import { createCaseTable } from "../table";
import type { Form, Lexeme } from "../types";
import { inferDeclension, type Declension } from "./declension";
import {
  DEUS_FORMS,
  ENDING_EXCEPTIONS,
  IRREGULAR_NOUN_ROWS,
  NOUNS_WITH_LOCATIVE,
  SINGULAR_ONLY_NOUNS,
} from "./exceptions";

const INDECLINABLE_NEUTER_TABLE = createCaseTable("* _ _ * |");

function getSecondDeclensionOverrides(lexeme: Lexeme, stem: string): Override[] {
  const [lemma, citedGenitive] = lexeme.principalParts;
  const isName = lexeme.pos === "properNoun";
  if (lemma === "deus") {
    return parseOverrides(DEUS_FORMS);
  }
  if (isName && /[^a]eus$/.test(lemma)) {
    return parseOverrides({ "vocative singular": [`${stem}u`] });
  }
  if (!/iu[sm]$/.test(lemma)) {
    return [];
  }

  const contracted = `${stem.slice(0, -1)}ī`;
  const genitive = { "genitive singular": [...new Set([citedGenitive, `${stem}ī`, contracted])] };
  if (lemma.endsWith("um")) {
    return parseOverrides(genitive);
  }
  // Classical Latin has no vocative singular of the other nouns in -ius.
  const hasVocative = isName || lemma === "fīlius" || lemma === "genius";
  return parseOverrides({ ...genitive, "vocative singular": hasVocative ? [contracted] : [] });
}

function getClassOverrides(lexeme: Lexeme, { inflectionClass, stem }: Declension): Override[] {
  const [lemma] = lexeme.principalParts;
  if (inflectionClass.startsWith("noun-2")) {
    return getSecondDeclensionOverrides(lexeme, stem);
  }
  if (inflectionClass === "noun-5" && lemma !== "rēs" && lemma !== "diēs") {
    return [
      createRemoval("genitive", "plural"),
      createRemoval("dative", "plural"),
      createRemoval("ablative", "plural"),
    ];
  }
  return [];
}

function getExceptionOverrides(lemma: string, stem: string): Override[] {
  return ENDING_EXCEPTIONS.filter(({ lemmas }) => lemmas.has(lemma))
    .flatMap(({ endings }) => parseOverrides(endings))
    .map(({ tags, spellings }) => ({ tags, spellings: spellings.map((ending) => stem + ending) }));
}

function createLocative({ inflectionClass, stem, isPluralOnly }: Declension): Override {
  const isThirdDeclension = inflectionClass.startsWith("noun-3");
  if (isPluralOnly) {
    return {
      tags: ["locative", "plural"],
      spellings: [stem + (isThirdDeclension ? "ibus" : "īs")],
    };
  }
  const spellings = [stem + (inflectionClass === "noun-1" ? "ae" : "ī")];
  if (isThirdDeclension && inflectionClass !== "noun-3-i") {
    spellings.push(`${stem}e`);
  }
  return { tags: ["locative", "singular"], spellings };
}

function isSingularOnly(lexeme: Lexeme): boolean {
  if (hasFlag(lexeme, "hasPlural")) {
    return false;
  }
  return (
    lexeme.pos === "properNoun" ||
    hasFlag(lexeme, "singularOnly") ||
    SINGULAR_ONLY_NOUNS.has(lexeme.principalParts[0])
  );
}

function createWordParadigm(lexeme: Lexeme): Paradigm {
  const [lemma] = lexeme.principalParts;
  const declension = inferDeclension(lexeme);
  const { inflectionClass, stem, table } = declension;
  const overrides = [
    ...getClassOverrides(lexeme, declension),
    ...getExceptionOverrides(lemma, stem),
  ];
  if (declension.isPluralOnly) {
    overrides.push(createRemoval("singular"));
  } else if (isSingularOnly(lexeme)) {
    overrides.push(createRemoval("plural"));
  }
  if (hasFlag(lexeme, "locative") || NOUNS_WITH_LOCATIVE.has(lemma)) {
    overrides.push(createLocative(declension));
  }
  return { inflectionClass, stem, blocks: [{ stem, table }], overrides };
}

/** Returns the word itself if it is an invariable attribute (pater familiās). */
function declinePhraseWord(lexeme: Lexeme, nominative: string, genitive: string): Form[] | string {
  const isThirdDeclensionAdjective = /(āl|ār|īl)is$/.test(nominative);
  if (nominative === genitive && !isThirdDeclensionAdjective) {
    return nominative;
  }
  const paradigm = createWordParadigm({ ...lexeme, principalParts: [nominative, genitive] });
  const ablative = isThirdDeclensionAdjective
    ? { "ablative singular": [`${paradigm.stem}ī`] }
    : undefined;
  return generateForms(
    { ...paradigm, overrides: [...paradigm.overrides, ...parseOverrides(ablative)] },
    nominative
  );
}

/** Declines each word of a phrase such as rēs pūblica, in the cases that all of them have. */
function createPhraseParadigm(lexeme: Lexeme): Paradigm {
  const [nominatives, genitives] = lexeme.principalParts.map((part) => part.split(" "));
  if (nominatives.length !== genitives.length) {
    throw new Error("nominative and genitive differ in word count");
  }
  const words = nominatives.map((word, index) => declinePhraseWord(lexeme, word, genitives[index]));
  const headForms = words.find((word) => typeof word !== "string");
  if (!headForms) {
    throw new Error("nominative and genitive are equal in every word");
  }
  const entries = headForms.flatMap(({ tags, key }) => {
    const spellings = words.map((word) =>
      typeof word === "string" ? word : word.find((form) => form.key === key)?.spellings[0]
    );
    return spellings.includes(undefined) ? [] : { tags, spellings: [spellings.join(" ")] };
  });
  return createListedParadigm(entries);
}

export function createNounParadigm(lexeme: Lexeme): Paradigm {
  const parts = lexeme.principalParts;
  const [lemma] = parts;
  if (!lexeme.gender) {
    throw new Error("a noun requires a gender");
  }
  const irregularRow = IRREGULAR_NOUN_ROWS.get(lemma);
  if (irregularRow) {
    return createIrregularParadigm(createCaseTable(irregularRow));
  }
  if (parts.length > 2) {
    throw new Error("a noun has at most two parts: nominative and genitive");
  }
  if (parts.length === 2) {
    return lemma.includes(" ") ? createPhraseParadigm(lexeme) : createWordParadigm(lexeme);
  }
  if (lexeme.gender !== "neuter") {
    return createUninflectedParadigm(parts);
  }
  return {
    ...createIrregularParadigm(INDECLINABLE_NEUTER_TABLE, lemma),
    inflectionClass: "uninflected",
  };
}
