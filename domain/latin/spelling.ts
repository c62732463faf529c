import { hasAnyTag } from "./tags";
import type { Form, Tag } from "./types";

const LONG_VOWELS = "āēīōūȳĀĒĪŌŪȲ";
const SHORT_VOWELS = "aeiouyAEIOUY";
const MACRON_PATTERN = /[āēīōūȳĀĒĪŌŪȲ]|\u0304/g;
const PUNCTUATION_PATTERN = /[.,;:!?…"'„“”‚‘’«»()–-]/g;
const AUXILIARY_TAGS: readonly Tag[] = ["perfect", "pluperfect", "futurePerfect", "infinitive"];

/** Removes precomposed and combining macra. Keeps the case. */
export function stripMacra(text: string): string {
  return text.replace(MACRON_PATTERN, (vowel) => SHORT_VOWELS.charAt(LONG_VOWELS.indexOf(vowel)));
}

/** Returns `text` in NFC and lower case, trimmed and with single spaces. Keeps macra. */
export function normalizeLatin(text: string): string {
  return text.normalize("NFC").toLowerCase().replace(/\s+/g, " ").trim();
}

/** Like `normalizeLatin`, and also drops punctuation. */
export function normalizeInput(text: string): string {
  return normalizeLatin(text.replace(PUNCTUATION_PATTERN, " "));
}

/** Maps NFC text letter by letter to lower case without macra, j to i and v to u. */
export function foldLetters(text: string): string {
  return stripMacra(text).toLowerCase().replace(/j/g, "i").replace(/v/g, "u");
}

/** Returns the key under which all accepted ways to type a spelling are equal. */
export function foldSpelling(text: string): string {
  return foldLetters(normalizeLatin(text));
}

/** Compares lower-case strings without macra. `input` may have j for i and u for v. */
export function matchesLetters(input: string, expected: string): boolean {
  if (input.length !== expected.length) {
    return false;
  }
  for (let index = 0; index < input.length; index += 1) {
    if (input[index] === expected[index]) {
      continue;
    }
    const substitution = input[index] + expected[index];
    if (substitution !== "ji" && substitution !== "uv") {
      return false;
    }
  }
  return true;
}

function getPlainLetters(text: string): string {
  return stripMacra(normalizeInput(text));
}

/** Ignores case, macra and punctuation. Accepts j for i and u for v, but not the reverse. */
export function matchesSpelling(input: string, spelling: string): boolean {
  return matchesLetters(getPlainLetters(input), getPlainLetters(spelling));
}

/** Accepts any spelling of `form`, and the auxiliary of a compound form in either position. */
export function matchesForm(input: string, form: Form): boolean {
  const letters = getPlainLetters(input);
  const canHaveAuxiliary = hasAnyTag(form, AUXILIARY_TAGS);
  const wordOrders = canHaveAuxiliary
    ? [letters, letters.split(" ").reverse().join(" ")]
    : [letters];
  return form.spellings
    .map(getPlainLetters)
    .some((expected) => wordOrders.some((words) => matchesLetters(words, expected)));
}

export function getCommonPrefix(first: string, second: string): string {
  let length = 0;
  while (length < first.length && first[length] === second[length]) {
    length += 1;
  }
  return first.slice(0, length);
}
