import { findForms, getParadigm } from "./inflection";
import { isNoun } from "./lexeme";
import type { InflectionClass, Lexeme, Tag } from "./types";
import { parsePrincipalParts } from "./verbs/principalParts";

const DECLENSIONS = [1, 2, 3, 4, 5] as const;
const CONJUGATIONS = [1, 2, 3, 4] as const;

const IRREGULAR_NOUN_DECLENSIONS: ReadonlyMap<string, 3 | 4> = new Map([
  ["bōs", 3],
  ["domus", 4],
  ["vās", 3],
  ["vīs", 3],
]);

/** Classes that a learner recognises from the lemma alone. */
const PREDICTABLE_CLASSES: readonly InflectionClass[] = [
  "noun-1",
  "noun-2-us",
  "noun-2-um",
  "adjective-1-2",
  "adjective-pronominal",
  "adjective-comparative",
  "uninflected",
];

export function getInflectionClass(lexeme: Lexeme): InflectionClass {
  const { inflectionClass } = getParadigm(lexeme);
  return inflectionClass === "irregular" ? `irregular-${lexeme.id}` : inflectionClass;
}

/** Returns undefined for other parts of speech, phrases, Greek endings and listed forms. */
export function getDeclension(lexeme: Lexeme): (typeof DECLENSIONS)[number] | undefined {
  const { inflectionClass } = getParadigm(lexeme);
  return (
    DECLENSIONS.find((number) => inflectionClass.startsWith(`noun-${number}`)) ??
    IRREGULAR_NOUN_DECLENSIONS.get(lexeme.principalParts[0])
  );
}

/** Verbs like capere are 3. Returns undefined for irregular verbs and other parts of speech. */
export function getConjugation(lexeme: Lexeme): (typeof CONJUGATIONS)[number] | undefined {
  const { inflectionClass } = getParadigm(lexeme);
  return CONJUGATIONS.find((number) => inflectionClass.startsWith(`verb-${number}`));
}

export function isDeponent(lexeme: Lexeme): boolean {
  return getParadigm(lexeme).inflectionClass.endsWith("-deponent");
}

/** True for an active present with a passive perfect: audēre, fierī. */
export function isSemiDeponent(lexeme: Lexeme): boolean {
  const [, present = "", perfect = ""] = lexeme.principalParts;
  return present.endsWith("ō") && perfect.endsWith(" sum");
}

export function isPluralOnly(lexeme: Lexeme): boolean {
  return (
    lexeme.pos !== "verb" && findForms(lexeme, []).every((form) => form.tags.includes("plural"))
  );
}

/** Drops the voice where it describes only the form and not the meaning. */
export function getDisplayTags(lexeme: Lexeme, tags: readonly Tag[]): readonly Tag[] {
  if (!isDeponent(lexeme) && !isSemiDeponent(lexeme)) {
    return tags;
  }
  return tags.filter((tag) => tag !== "active" && tag !== "passive");
}

function hasUnpredictableStems(parts: readonly string[]): boolean {
  const { conjugation, presentStem, perfectStem, supineStem } = parsePrincipalParts(parts);
  const suffixes = conjugation.regularStemSuffixes;
  const isRegular = (stem?: string, suffix?: string): boolean =>
    stem === undefined || (suffix !== undefined && stem === presentStem + suffix);
  return !isRegular(perfectStem, suffixes?.perfect) || !isRegular(supineStem, suffixes?.supine);
}

/** True if the lemma does not reveal the other principal parts: rēx, rēgis; agere, ēgī, āctum. */
export function hasUnpredictableParts(lexeme: Lexeme): boolean {
  const parts = lexeme.principalParts;
  const { inflectionClass, stem } = getParadigm(lexeme);
  if (lexeme.pos === "verb") {
    return inflectionClass === "irregular" ? parts.length > 2 : hasUnpredictableStems(parts);
  }
  if (!isNoun(lexeme) && lexeme.pos !== "adjective") {
    return false;
  }
  return (
    parts.length > 1 &&
    parts[0] !== `${stem}is` &&
    !PREDICTABLE_CLASSES.includes(getInflectionClass(lexeme))
  );
}
