import type { GovernedCase } from "@/domain/course";
import {
  GENDER_ABBREVIATIONS,
  type Lexeme,
  LEXEME_FLAGS,
  type LexemeFlag,
  NOUN_GENDERS,
  type PartOfSpeech,
} from "@/domain/latin";

import { expandTag, splitList } from "../source/notation";

type Headline = Pick<Lexeme, "principalParts" | "alternativeParts" | "gender" | "flags"> & {
  governedCases: GovernedCase[];
};

const GOVERNED_CASES: GovernedCase[] = ["genitive", "dative", "accusative", "ablative"];
const GENDER_PATTERN = /\s(m\.\/f\.|[mfn]\.)(?:\s+pl\.)?\s*$/;
const PRINCIPAL_PART_PATTERN = /^(-|-?\p{L}+( \p{L}+)*)$/u;

/** Parses `part[/alternative], ... [gender] [+ case/case] [; flag flag]`. */
export function parseHeadline(text: string, pos: PartOfSpeech): Headline {
  const [entryText, ...flagTexts] = text.split(";");
  const [citation, ...caseTexts] = entryText.split("+");
  const parts = splitList(citation.replace(GENDER_PATTERN, ""), ",").map((part) =>
    part.split("/").map((spelling) => spelling.trim())
  );
  if (
    parts.length === 0 ||
    !parts.flat().every((spelling) => PRINCIPAL_PART_PATTERN.test(spelling))
  ) {
    throw new Error(
      `expected "principal, parts [m.|f.|n.|m./f.] [+ case] [; flags]", found "${text}"`
    );
  }

  const genderText = GENDER_PATTERN.exec(citation)?.[1];
  if ((pos === "noun" || pos === "properNoun") !== (genderText !== undefined)) {
    throw new Error("nouns and names, and no other words, need a gender: m., f., n. or m./f.");
  }

  const governedCases = splitList(caseTexts.join("/"), "/").map(parseGovernedCase);
  if (pos === "preposition" && governedCases.length === 0) {
    throw new Error('a preposition needs its case, as in "ad + acc"');
  }

  const flags = new Set(splitList(flagTexts.join(" "), /[\s,]/).map(parseFlag));
  if (pos === "verb" && governedCases.length > 0 && !governedCases.includes("accusative")) {
    flags.add("intransitive");
  }
  const [principalParts, ...alternativeParts] = expandAlternatives(parts);
  return {
    principalParts,
    alternativeParts: alternativeParts.length > 0 ? alternativeParts : undefined,
    gender: NOUN_GENDERS.find((gender) => GENDER_ABBREVIATIONS[gender] === genderText),
    flags: flags.size > 0 ? [...flags] : undefined,
    governedCases,
  };
}

/** Set n takes spelling n of each of `parts`, or the first spelling of a part that has fewer. */
function expandAlternatives(parts: string[][]): string[][] {
  const setCount = Math.max(...parts.map((spellings) => spellings.length));
  return Array.from({ length: setCount }, (_, setIndex) =>
    parts.map((spellings) => spellings[setIndex] ?? spellings[0])
  );
}

function parseGovernedCase(abbreviation: string): GovernedCase {
  const tag = expandTag(abbreviation);
  const governedCase = GOVERNED_CASES.find((candidate) => candidate === tag);
  if (!governedCase) {
    throw new Error(`a word governs gen, dat, acc or abl, not "${abbreviation}"`);
  }
  return governedCase;
}

function parseFlag(text: string): LexemeFlag {
  const flag = LEXEME_FLAGS.find((candidate) => candidate === text);
  if (!flag) {
    throw new Error(`unknown flag "${text}"; the flags are ${LEXEME_FLAGS.join(" ")}`);
  }
  return flag;
}
