import type { Syllable } from "./respelling";

/** Symbols are those of the voice: "a:" is a long a, and "N" is the velar nasal. */
export type Vowel = { kind: "vowel"; symbol: string; glide?: string; isStressed: boolean };
export type Consonant = { kind: "consonant"; symbol: string; isGeminate: boolean };
export type Phone = Vowel | Consonant;

const GRAPHEME = /(?<vowel>[aeiouyāēīōūȳ]+)|qu|[cprt]h|./g;
/** A grapheme that is not listed has one symbol per letter, the letter itself. */
const SYMBOLS_BY_GRAPHEME: Record<string, string[] | undefined> = {
  ā: ["a:"],
  ē: ["e:"],
  ī: ["i:"],
  ō: ["o:"],
  ū: ["u:"],
  ȳ: ["y:"],
  ae: ["a", "i"],
  oe: ["o", "i"],
  c: ["k"],
  ch: ["k", "h"],
  qu: ["k", "w"],
  rh: ["r"],
  x: ["k", "s"],
  z: ["d", "s"],
};

/** Converts the syllables of one word, assimilating consonants across syllable boundaries. */
export function convertToPhones(syllables: readonly Syllable[]): Phone[] {
  return mergeGeminates(syllables.flatMap(convertSyllable).map(assimilatePhone));
}

function convertSyllable({ letters, isStressed }: Syllable): Phone[] {
  return Array.from(letters.matchAll(GRAPHEME)).flatMap((match): Phone[] => {
    const symbols = SYMBOLS_BY_GRAPHEME[match[0]] ?? match[0].split("");
    return match.groups?.vowel
      ? [{ kind: "vowel", symbol: symbols[0], glide: symbols.at(1), isStressed }]
      : symbols.map((symbol) => ({ kind: "consonant", symbol, isGeminate: false }));
  });
}

function assimilatePhone(phone: Phone, index: number, phones: readonly Phone[]): Phone {
  const pair = phone.symbol + (phones.at(index + 1)?.symbol ?? "");
  if (pair === "bs" || pair === "bt") {
    return { ...phone, symbol: "p" };
  }
  if (pair === "nk" || pair === "ng" || (pair === "gn" && index > 0)) {
    return { ...phone, symbol: "N" };
  }
  return phone;
}

function mergeGeminates(phones: readonly Phone[]): Phone[] {
  const merged: Phone[] = [];
  for (const phone of phones) {
    if (phone.kind === "consonant" && merged.at(-1)?.symbol === phone.symbol) {
      // A consonant is long only after a vowel: the xs of exspectāre is ks.
      merged[merged.length - 1] = { ...phone, isGeminate: merged.at(-2)?.kind === "vowel" };
    } else {
      merged.push(phone);
    }
  }
  return merged;
}
