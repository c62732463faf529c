import { markSemivowels } from "./semivowels";
import { findStressIndex, splitSyllables } from "./syllables";

export type Syllable = { letters: string; isStressed: boolean };
/** The words spoken between two pauses, each as its syllables. */
export type Phrase = Syllable[][];

const STRESS_MARK = "'";
const CONSONANTS = "(?:qu|[bcdfghjklmnprstwxz])*";
const VALID_SYLLABLE = new RegExp(
  `^${CONSONANTS}(?:ae|oe|au|ei|eu|oi|ui|[aeiouyāēīōūȳ])${CONSONANTS}${STRESS_MARK}?$`
);

/** Derives the respelling of `lemma` by rule: "adiuvāre" gives "ad.ju.wā'.re". */
export function respellLemma(lemma: string): string {
  return lemma
    .toLowerCase()
    .split(/[,;/.…(]/)
    .map((phrase) => (phrase.match(/[^\s!?)-]+/g) ?? []).map(respellWord).join(" "))
    .filter((phrase) => phrase !== "")
    .join(", ");
}

/** Parses the notation described in docs/audio.md. Throws if `respelling` is malformed. */
export function parseRespelling(respelling: string): Phrase[] {
  return respelling.split(",").map((phrase) => parsePhrase(phrase.trim()));
}

function respellWord(word: string): string {
  const syllables = splitSyllables(markSemivowels(word));
  if (syllables.length > 1) {
    syllables[findStressIndex(syllables)] += STRESS_MARK;
  }
  return syllables.join(".").replaceAll("ë", "e").replaceAll("ï", "i");
}

function parsePhrase(phrase: string): Phrase {
  const words = phrase.split(/\s+/).map(parseWord);
  // A phrase of unmarked monosyllables is stressed on its last word.
  if (!phrase.includes(STRESS_MARK)) {
    words[words.length - 1][0].isStressed = true;
  }
  return words;
}

function parseWord(word: string): Syllable[] {
  const syllables = word.split(".").map((syllable) => {
    if (!VALID_SYLLABLE.test(syllable)) {
      throw new Error(
        `Invalid syllable "${syllable}" in pronunciation "${word}": expected lower-case letters ` +
          `(w for v) with one vowel or diphthong, and optionally a trailing ${STRESS_MARK}`
      );
    }
    return {
      letters: syllable.replace(STRESS_MARK, ""),
      isStressed: syllable.endsWith(STRESS_MARK),
    };
  });
  const stressCount = syllables.filter((syllable) => syllable.isStressed).length;
  if (syllables.length > 1 && stressCount !== 1) {
    throw new Error(
      `Pronunciation "${word}" has ${stressCount} stress marks (${STRESS_MARK}), expected 1`
    );
  }
  return syllables;
}
