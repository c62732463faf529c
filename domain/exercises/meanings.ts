import type { Course, Language, Localized, Word } from "@/domain/course";
import { memoize } from "@/domain/collections";

import { listCourseWords } from "./wordIndex";

/** One way to type a meaning. */
export type MeaningVariant = Readonly<{
  /** The meaning as written. */
  source: string;
  /** In lower case, without punctuation or a leading article. */
  text: string;
  /** `text` with umlauts and ß spelt out. Equal keys are the same answer. */
  key: string;
}>;

const BRACKET_PATTERN = /\([^()]*\)/g;
const DROPPED_CHARACTER_PATTERN = /[()'’‘`´]/g;
const WORD_SEPARATOR_PATTERN = /[\s.,;:!?…"„“”«»/–-]+/g;
const UMLAUT_SPELLINGS: Readonly<Record<string, string>> = { ä: "ae", ö: "oe", ü: "ue", ß: "ss" };
const ARTICLE_PATTERNS: Localized<RegExp> = {
  de: /^(der|die|das|ein|eine) /,
  en: /^(the|a|an) /,
};

export function foldUmlauts(text: string): string {
  return text.replace(/[äöüß]/g, (letter) => UMLAUT_SPELLINGS[letter]);
}

/** Keeps the text inside brackets. */
export function normalizeMeaning(meaning: string, language: Language): MeaningVariant {
  const text = meaning
    .toLowerCase()
    .replace(DROPPED_CHARACTER_PATTERN, "")
    .replace(WORD_SEPARATOR_PATTERN, " ")
    .trim()
    .replace(ARTICLE_PATTERNS[language], "");
  return { source: meaning, text, key: foldUmlauts(text) };
}

export function listBrackets(meaning: string): string[] {
  return meaning.includes("(") ? (meaning.match(BRACKET_PATTERN) ?? []) : [];
}

export function removeBrackets(meaning: string): string {
  return meaning.replace(BRACKET_PATTERN, "");
}

/** Returns `meaning` with and without each of its bracketed parts. */
function expandMeaning(meaning: string, language: Language): MeaningVariant[] {
  return listBrackets(meaning)
    .reduce((texts, part) => texts.concat(texts.map((text) => text.replace(part, ""))), [meaning])
    .map((text) => ({ ...normalizeMeaning(text, language), source: meaning }));
}

function listMeanings(word: Word, language: Language): string[] {
  return word.meanings[language].concat(word.acceptedMeanings[language]);
}

function memoizeByLanguage<Key extends object, Value extends object>(
  compute: (key: Key, language: Language) => Value
): (key: Key, language: Language) => Value {
  const caches = {
    de: memoize((key: Key) => compute(key, "de")),
    en: memoize((key: Key) => compute(key, "en")),
  };
  return (key, language) => caches[language](key);
}

/** Returns every way to type a shown or accepted meaning of the word. */
export const listMeaningVariants = memoizeByLanguage((word: Word, language) =>
  listMeanings(word, language).flatMap((meaning) => expandMeaning(meaning, language))
);

export function hasMeaning(word: Word, key: string, language: Language): boolean {
  return listMeaningVariants(word, language).some((variant) => variant.key === key);
}

export function sharesMeaning(first: Word, second: Word, language: Language): boolean {
  return listMeaningVariants(first, language).some(({ key }) => hasMeaning(second, key, language));
}

/** One line of folded meanings per course word: far cheaper to build than every variant. */
const getSearchLines = memoizeByLanguage((course: Course, language) => {
  const text = listCourseWords(course)
    .map((word) => listMeanings(word, language).join(" "))
    .join("\n");
  return foldUmlauts(text.toLowerCase()).split("\n");
});

/** Returns the course words, reached or not, that have the meaning with `key`. */
export function findWordsByMeaning(course: Course, key: string, language: Language): Word[] {
  const lines = getSearchLines(course, language);
  const terms = key.split(" ");
  const hasTerm = (line: string, term: string): boolean => line.split(/[^a-z]+/).includes(term);
  return listCourseWords(course).filter(
    (word, index) =>
      lines[index].includes(terms[0]) &&
      terms.every((term) => hasTerm(lines[index], term)) &&
      hasMeaning(word, key, language)
  );
}
