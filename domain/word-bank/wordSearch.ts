import Fuse from "fuse.js";

import type { Language, Word } from "@/domain/course";
import { findLexemeIds, normalizeLatin, type StemIndex, stripMacra } from "@/domain/latin";

export const MAX_QUERY_LENGTH = 40;

type WordSearch = {
  /** Matches lemmas, inflected forms and meanings, best first. Fast enough for every keystroke. */
  findMatches: (query: string) => Word[];
  /** Tolerates typos. It is slow without a JIT, so call it debounced and only when nothing matched. */
  findSimilar: (query: string) => Word[];
};

const MAX_SIMILAR_COUNT = 12;
const LEADING_ARTICLE_PATTERN = /^(to|the|an?|der|die|das|eine?) /;

export function createWordSearch(
  words: Word[],
  stemIndex: StemIndex,
  language: Language
): WordSearch {
  // One fold over the joined text is several times faster than one for each word without a JIT.
  const meaningKeys = foldMeaning(
    words.map((word) => `|${word.meanings[language].join("|")}|`).join("\n")
  ).split("\n");
  let fuse: Fuse<Word> | undefined;

  function findMatches(query: string): Word[] {
    const text = normalizeQuery(query);
    const latin = text.replaceAll("j", "i");
    const meaning = foldMeaning(text.replace(LEADING_ARTICLE_PATTERN, ""));
    const inflectedWordIds = findLexemeIds(latin, stemIndex);
    const exactLemmas: Word[] = [];
    const exactOthers: Word[] = [];
    const prefixes: Word[] = [];
    const substrings: Word[] = [];

    words.forEach((word, index) => {
      const lemmaOffset = word.lemmaPlain.indexOf(latin);
      const meaningKey = meaningKeys[index];
      const hasMeaning = meaning !== "" && meaningKey.includes(meaning);
      if (word.lemmaPlain === latin) {
        exactLemmas.push(word);
      } else if (
        inflectedWordIds.includes(word.id) ||
        (hasMeaning && meaningKey.includes(`|${meaning}|`))
      ) {
        exactOthers.push(word);
      } else if (lemmaOffset === 0 || (hasMeaning && meaningKey.includes(`|${meaning}`))) {
        prefixes.push(word);
      } else if (lemmaOffset > 0 || hasMeaning) {
        substrings.push(word);
      }
    });
    return exactLemmas.concat(exactOthers, prefixes, substrings);
  }

  function findSimilar(query: string): Word[] {
    fuse ??= new Fuse(words, { keys: ["lemmaPlain", `meanings.${language}`], threshold: 0.35 });
    return fuse
      .search(normalizeQuery(query), { limit: MAX_SIMILAR_COUNT })
      .map((result) => result.item);
  }

  return { findMatches, findSimilar };
}

function normalizeQuery(query: string): string {
  return stripMacra(normalizeLatin(query.replace(/[.,;:!?"„“”|]/g, " ")));
}

/** Drops punctuation. Maps ä, ae and a to one letter, likewise ö and ü, and ß to ss. */
function foldMeaning(text: string): string {
  return text
    .toLowerCase()
    .replace(/[.,;:!?()'’]/g, "")
    .replace(/ä|ae/g, "a")
    .replace(/ö|oe/g, "o")
    .replace(/ü|ue/g, "u")
    .replaceAll("ß", "ss");
}
