import { isPluralOnly } from "./classification";
import { inflectLexeme } from "./inflection";
import { isNoun } from "./lexeme";
import type { Lexeme, NounGender } from "./types";

export const GENDER_ABBREVIATIONS: Readonly<Record<NounGender, string>> = {
  masculine: "m.",
  feminine: "f.",
  neuter: "n.",
  common: "m./f.",
};

/** Formats "amīcus, amīcī m.", "amāre, amō, amāvī, amātum" or the alternatives "ā / ab". */
export function formatDictionaryEntry(lexeme: Lexeme): string {
  const hasAlternatives = inflectLexeme(lexeme).length === 1;
  const parts = lexeme.principalParts
    .map((part) => (part === "-" ? "–" : part))
    .join(hasAlternatives ? " / " : ", ");
  if (!isNoun(lexeme) || !lexeme.gender) {
    return parts;
  }
  return `${parts} ${GENDER_ABBREVIATIONS[lexeme.gender]}${isPluralOnly(lexeme) ? " pl." : ""}`;
}
