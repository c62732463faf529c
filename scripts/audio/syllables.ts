const NUCLEUS = "ae|oe|au|[aeiouyāēīōūȳëï]";
/** Clusters that start a syllable and so leave the previous one open; x and z always close it. */
const ONSET = "qu|(?<=n)gw|sw|(?:[cp]h|[bcfgp])[lr]|(?:th|[dt])r|[cprt]h|[bcdfghjklmnprstw]";
const SYLLABLE_CORE = new RegExp(`(?:${ONSET})?(?:${NUCLEUS})`, "g");
const LIGHT_SYLLABLE = /[aeiouyëï](?<!ae|oe|au)$/;
/** Words that lost a final -e keep the stress of their former penult: illīc, adhūc, illinc. */
const APOCOPATED_ENDING = /(?:[āīōū]|in)c$/;

/** Splits a lower-case `word` whose semivowels are already marked as j and w. */
export function splitSyllables(word: string): string[] {
  const coreOffsets = Array.from(word.matchAll(SYLLABLE_CORE), (match) => match.index);
  const startOffsets = [0, ...coreOffsets.slice(1)];
  return startOffsets.map((offset, index) => word.slice(offset, startOffsets[index + 1]));
}

/** The penultimate rule: a heavy penult is stressed, otherwise the antepenult. */
export function findStressIndex(syllables: readonly string[]): number {
  const lastIndex = syllables.length - 1;
  if (APOCOPATED_ENDING.test(syllables[lastIndex])) {
    return lastIndex;
  }
  if (syllables.length <= 2) {
    return 0;
  }
  const penultIndex = lastIndex - 1;
  return LIGHT_SYLLABLE.test(syllables[penultIndex]) ? penultIndex - 1 : penultIndex;
}
