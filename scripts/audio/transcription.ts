import { parseRespelling, respellLemma, type Phrase } from "./respelling";

/** Returns the syllables of `lemma`, from the `pronunciation` override if there is one. */
export function transcribeLemma(lemma: string, pronunciation?: string): Phrase[] {
  if (pronunciation === undefined) {
    return parseRespelling(respellLemma(lemma));
  }
  if (normalizeLetters(pronunciation) !== normalizeLetters(lemma)) {
    throw new Error(
      `Pronunciation "${pronunciation}" differs from lemma "${lemma}" in a letter or macron`
    );
  }
  return parseRespelling(pronunciation);
}

/** Removes every difference that a respelling may have from its lemma. */
function normalizeLetters(text: string): string {
  return text
    .toLowerCase()
    .replace(/\P{L}/gu, "")
    .replace(/[ijï]+/g, "i")
    .replace(/[vw]/g, "u")
    .replaceAll("ë", "e");
}
