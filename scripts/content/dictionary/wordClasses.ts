import {
  getDeclension,
  getInflectionClass,
  isDeponent,
  isSemiDeponent,
  type Lexeme,
  PARTS_OF_SPEECH,
  REGULAR_INFLECTION_CLASSES,
  stripMacra,
} from "@/domain/latin";

import { createSequence } from "../syllabus";

export const WORD_CLASSES: readonly string[] = [
  ...PARTS_OF_SPEECH,
  ...REGULAR_INFLECTION_CLASSES,
  ...createSequence(5).map((declension) => `declension-${declension}`),
  ...["v", "u", "s", "long", "other"].map((formation) => `perfect-${formation}`),
  "deponent",
  "semi-deponent",
];

export function getWordClasses(lexeme: Lexeme): string[] {
  const wordClasses: string[] = [lexeme.pos, getInflectionClass(lexeme)];
  const declension = getDeclension(lexeme);
  if (declension) {
    wordClasses.push(`declension-${declension}`);
  }
  if (lexeme.pos !== "verb") {
    return wordClasses;
  }

  const [, present, perfect = "-"] = lexeme.principalParts;
  if (isSemiDeponent(lexeme)) {
    wordClasses.push("semi-deponent");
  } else if (isDeponent(lexeme)) {
    wordClasses.push("deponent");
  } else if (/(ī|it)$/.test(perfect)) {
    wordClasses.push(`perfect-${getPerfectFormation(present, perfect)}`);
  }
  return wordClasses;
}

function getPerfectFormation(present: string, perfect: string): string {
  const presentStem = present.replace(/([ei]?ō|[aei]t)$/, "").replaceAll("qu", "q");
  const perfectStem = perfect.replace(/(ī|it)$/, "").replaceAll("qu", "q");
  const suffix = perfectStem.slice(-1);
  if (/[vusx]/.test(suffix) && stripMacra(perfectStem) !== stripMacra(presentStem)) {
    return suffix.replace("x", "s");
  }

  const perfectVowels = getVowels(perfectStem);
  const isReduplicated = perfectVowels.length > getVowels(presentStem).length;
  const isLengthened = perfectStem !== presentStem && /[āēīōū]$/.test(perfectVowels);
  return isLengthened && !isReduplicated ? "long" : "other";
}

/** Returns one vowel for each syllable. */
function getVowels(stem: string): string {
  return stem.replace(/ae|au/g, "ā").replace(/[^aeiouāēīōū]/g, "");
}
