import { generateFormSets } from "./inflection";
import { foldLetters, getCommonPrefix } from "./spelling";
import type { Lexeme, StemIndex } from "./types";

/** Returns the "|"-delimited endings of all spellings of `lexeme`, by folded stem. */
function collectEndings(lexeme: Lexeme): Map<string, string> {
  const endingsByStem = new Map<string, Set<string>>();
  // Unmerged forms keep the stems of the alternative parts, which share the usual ending sets.
  for (const form of generateFormSets(lexeme).flat()) {
    for (const spelling of form.spellings) {
      const stem = getCommonPrefix(form.stem, spelling) || spelling;
      const endings = endingsByStem.get(stem) ?? new Set();
      endingsByStem.set(stem, endings.add(spelling.slice(stem.length)));
    }
  }
  // Stems that differ only in vowel length (ven-, vēn-) share one key.
  const endingsByKey = new Map<string, string>();
  for (const [stem, endings] of endingsByStem) {
    const key = foldLetters(stem);
    endingsByKey.set(key, `${endingsByKey.get(key) ?? "|"}${[...endings].join("|")}|`);
  }
  return endingsByKey;
}

/** Inflects every lexeme, so call it at build time and store the result. */
export function createStemIndex(lexemes: readonly Lexeme[]): StemIndex {
  const setIndexes = new Map<string, number>();
  const stems = new Map<string, Record<string, number>>();
  for (const lexeme of lexemes) {
    for (const [stem, endings] of collectEndings(lexeme)) {
      const setIndex = setIndexes.get(endings) ?? setIndexes.size;
      setIndexes.set(endings, setIndex);
      stems.set(stem, { ...stems.get(stem), [lexeme.id]: setIndex });
    }
  }
  return { endingSets: [...setIndexes.keys()].map(foldLetters), stems: Object.fromEntries(stems) };
}

/** Returns the ids of the lexemes that have a spelling with the same folded letters as `word`. */
export function findLexemeIds(word: string, index: StemIndex): string[] {
  const key = foldLetters(word);
  const ids = new Set<string>();
  for (let stemLength = key.length; stemLength > 0; stemLength -= 1) {
    const stem = key.slice(0, stemLength);
    if (!Object.hasOwn(index.stems, stem)) {
      continue;
    }
    const ending = `|${key.slice(stemLength)}|`;
    for (const [id, setIndex] of Object.entries(index.stems[stem])) {
      if (index.endingSets[setIndex].includes(ending)) {
        ids.add(id);
      }
    }
  }
  return [...ids];
}
