import { memoize } from "@/domain/collections";

import { createAdjectiveParadigm } from "./adjectives/paradigm";
import { createNounParadigm } from "./nouns/paradigm";
import {
  createListedParadigm,
  createUninflectedParadigm,
  generateForms,
  matchesQuery,
  parseOverrides,
  type Paradigm,
} from "./paradigm";
import { findPronounParadigm } from "./pronouns";
import type { Form, Lexeme, Tag } from "./types";
import { createVerbParadigm } from "./verbs/paradigm";

/** A verb has over 300 forms, so only the most recently inflected words are kept. */
const FORM_CACHE_SIZE = 256;

/** Hyphens, spaces and ellipses occur in -que, rēs pūblica and et … et. */
const PART_PATTERN = /^[a-zāēīōūȳë .…-]+$/i;

const formCache = new Map<Lexeme, readonly Form[]>();

/** Three parts are the degrees (saepe, saepius, saepissimē) or alternative spellings. */
function createAdverbParadigm(parts: readonly string[]): Paradigm {
  const [positive, comparative, superlative] = parts;
  if (parts.length !== 3 || !/([uūi]s|-)$/.test(comparative)) {
    return createUninflectedParadigm(parts);
  }
  const degrees = parseOverrides({ comparative: [comparative], superlative: [superlative] });
  const overrides = degrees.filter(({ spellings }) => spellings[0] !== "-");
  return { ...createUninflectedParadigm([positive]), stem: positive, overrides };
}

function createParadigm(lexeme: Lexeme): Paradigm {
  const parts = lexeme.principalParts;
  if (parts.length === 0) {
    throw new Error("principalParts is empty");
  }
  const invalidPart = parts.find((part) => !PART_PATTERN.test(part));
  if (invalidPart !== undefined) {
    throw new Error(`part "${invalidPart}" must consist of letters with precomposed macra`);
  }
  if (lexeme.forms) {
    return createListedParadigm(parseOverrides(lexeme.forms));
  }
  switch (lexeme.pos) {
    case "noun":
    case "properNoun":
      return createNounParadigm(lexeme);
    case "verb":
      return createVerbParadigm(lexeme);
    case "adjective":
    case "pronoun":
    case "numeral":
      return findPronounParadigm(lexeme) ?? createAdjectiveParadigm(lexeme);
    case "adverb":
      return createAdverbParadigm(parts);
    default:
      return createUninflectedParadigm(parts);
  }
}

/** Throws an error that names the word if its description is inconsistent. */
export const getParadigm = memoize((lexeme: Lexeme): Paradigm => {
  try {
    const paradigm = createParadigm(lexeme);
    return { ...paradigm, overrides: [...paradigm.overrides, ...parseOverrides(lexeme.overrides)] };
  } catch (cause) {
    const reason = cause instanceof Error ? cause.message : String(cause);
    const parts = lexeme.principalParts.join(", ");
    throw new Error(`Cannot inflect ${lexeme.pos} "${lexeme.id}" [${parts}]: ${reason}`, { cause });
  }
});

const getAlternativeLexemes = memoize((lexeme: Lexeme): Lexeme[] =>
  (lexeme.alternativeParts ?? []).map((principalParts) => ({ ...lexeme, principalParts }))
);

/** Returns the forms with `tags` for each set of principal parts, the taught set first. */
export function generateFormSets(lexeme: Lexeme, tags: readonly Tag[] = []): Form[][] {
  return [lexeme, ...getAlternativeLexemes(lexeme)].map((source) =>
    generateForms(getParadigm(source), source.principalParts[0], tags)
  );
}

function mergeSpellings(forms: Form[], alternativeForms: Form[]): Form[] {
  const variantsByKey = new Map(alternativeForms.map(({ key, spellings }) => [key, spellings]));
  return forms.map((form) => ({
    ...form,
    spellings: [...new Set(form.spellings.concat(variantsByKey.get(form.key) ?? []))],
  }));
}

/** Returns every form of `lexeme`. */
export function inflectLexeme(lexeme: Lexeme): readonly Form[] {
  const cachedForms = formCache.get(lexeme);
  if (cachedForms) {
    return cachedForms;
  }
  const forms = generateFormSets(lexeme).reduce(mergeSpellings);
  if (formCache.size >= FORM_CACHE_SIZE) {
    const [oldestLexeme] = formCache.keys();
    formCache.delete(oldestLexeme);
  }
  formCache.set(lexeme, forms);
  return forms;
}

/**
 * Returns the forms that have all of `tags`, without generating the others. Comparatives,
 * superlatives and derived adverbs match only if `tags` asks for them.
 */
export function findForms(lexeme: Lexeme, tags: readonly Tag[]): Form[] {
  const forms = generateFormSets(lexeme, tags).reduce(mergeSpellings);
  return forms.filter((form) => matchesQuery(form, tags));
}

/** Returns the first result of `findForms`: the masculine, if `tags` has no gender. */
export function findForm(lexeme: Lexeme, tags: readonly Tag[]): Form | undefined {
  return findForms(lexeme, tags)[0];
}
