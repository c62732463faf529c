import { findForms, parseTags, type Lexeme, type NounGender, type PartOfSpeech } from "..";

export function createLexeme(
  pos: PartOfSpeech,
  parts: string,
  fields: Partial<Lexeme> = {}
): Lexeme {
  const principalParts = parts.split(", ");
  return { id: principalParts[0], pos, principalParts, ...fields };
}

export function createNoun(parts: string, gender: NounGender, fields: Partial<Lexeme> = {}) {
  return createLexeme("noun", parts, { gender, ...fields });
}

export function createVerb(parts: string, fields: Partial<Lexeme> = {}) {
  return createLexeme("verb", parts, fields);
}

export function createAdjective(parts: string, fields: Partial<Lexeme> = {}) {
  return createLexeme("adjective", parts, fields);
}

/** Returns the taught spellings of all matching forms, separated by commas. */
export function listForms(lexeme: Lexeme, tags = "") {
  return findForms(lexeme, parseTags(tags))
    .map((form) => form.spellings[0])
    .join(", ");
}

export function listSpellings(lexeme: Lexeme, tags: string) {
  return findForms(lexeme, parseTags(tags)).flatMap((form) => form.spellings);
}
