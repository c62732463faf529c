import { inflectLexeme } from "./inflection";
import { matchesLetters, normalizeInput, stripMacra } from "./spelling";
import { findLexemeIds } from "./stemIndex";
import type { Analysis, Enclitic, Lexeme, StemIndex } from "./types";

type AnalysisOptions = {
  /** Requires the exact letters and macra instead of the tolerance of `matchesSpelling`. */
  readonly requireMacra?: boolean;
};

const ENCLITICS: readonly Enclitic[] = ["que", "ne", "ve"];

/** No form is longer, so longer input is rejected before any lookup. */
const MAX_FORM_LENGTH = 64;

/** `word` is the result of `normalizeInput`. */
function matchesWord(word: string, spelling: string, { requireMacra }: AnalysisOptions): boolean {
  const expected = spelling.toLowerCase();
  return requireMacra ? word === expected : matchesLetters(stripMacra(word), stripMacra(expected));
}

function findAnalyses(word: string, lexeme: Lexeme, options: AnalysisOptions): Analysis[] {
  const isMatch = (spelling: string): boolean =>
    spelling.length === word.length && matchesWord(word, spelling, options);
  const analyses: Analysis[] = [];
  inflectLexeme(lexeme).forEach((form) => {
    const spelling = form.spellings.find(isMatch);
    if (spelling) {
      analyses.push({ lexemeId: lexeme.id, form, spelling });
    }
  });
  return analyses;
}

/** Returns the forms of `lexeme` that `text` spells, with the tolerance of `matchesSpelling`. */
export function analyzeLexemeForm(text: string, lexeme: Lexeme): Analysis[] {
  return findAnalyses(normalizeInput(text), lexeme, {});
}

/**
 * Returns every analysis of `text`, ignoring case and punctuation. Only matching lexemes are
 * inflected; those for which `getLexeme` returns undefined are skipped. An enclitic is split off
 * only if the whole word is no form of an indexed lexeme, so homine and quoque stay whole.
 */
export function analyzeForm(
  text: string,
  index: StemIndex,
  getLexeme: (id: string) => Lexeme | undefined,
  options: AnalysisOptions = {}
): Analysis[] {
  const word = normalizeInput(text);
  if (word.length > MAX_FORM_LENGTH) {
    return [];
  }
  const analyzeWord = (candidate: string): Analysis[] =>
    findLexemeIds(candidate, index).flatMap((id) => {
      const lexeme = getLexeme(id);
      return lexeme ? findAnalyses(candidate, lexeme, options) : [];
    });

  const analyses = analyzeWord(word);
  if (analyses.length > 0) {
    return analyses;
  }
  const enclitic = ENCLITICS.find((suffix) =>
    matchesWord(word.slice(-suffix.length), suffix, options)
  );
  if (!enclitic || findLexemeIds(word, index).some((id) => !getLexeme(id))) {
    return [];
  }
  return analyzeWord(word.slice(0, -enclitic.length)).map((analysis) => ({
    ...analysis,
    enclitic,
  }));
}
