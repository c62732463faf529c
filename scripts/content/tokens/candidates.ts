import {
  analyzeForm,
  analyzeLexemeForm,
  DERIVATION_TAGS,
  getDisplayTags,
  hasAnyTag,
  hasTags,
} from "@/domain/latin";

import { expandTag, isTagAbbreviation, splitTerms } from "../source/notation";
import {
  type Candidate,
  isShortForm,
  preferCandidates,
  restrictToScope,
  type Scope,
} from "./scope";
import { isCapitalized, type SourceToken } from "./tokenize";

type LookupOptions = { wordId?: string; requireMacra?: boolean };

/** Returns every analysis of `text` in the dictionaries of `scope`, reached or not. */
export function lookUpSpelling(
  text: string,
  scope: Scope,
  { wordId, requireMacra = true }: LookupOptions = {}
): Candidate[] {
  const candidates = [scope.courseDictionary, scope.exemptDictionary].flatMap(
    ({ stemIndex, wordsById }) =>
      analyzeForm(
        text,
        stemIndex,
        (id) => (wordId === undefined || id === wordId ? wordsById.get(id) : undefined),
        { requireMacra }
      ).flatMap((analysis) => {
        const word = wordsById.get(analysis.lexemeId);
        return word ? { ...analysis, word } : [];
      })
  );
  return preferCandidates(candidates, ({ enclitic }) => enclitic === undefined);
}

/** Like `lookUpSpelling`, but also checks capitals, and throws with a correction if nothing fits. */
export function requireSpelling(text: string, scope: Scope, wordId?: string): Candidate[] {
  const candidates = lookUpSpelling(text, scope, { wordId }).filter(
    ({ spelling }) => isCapitalized(text) || !isCapitalized(spelling)
  );
  if (candidates.length > 0) {
    return candidates;
  }

  const otherWordIds = wordId ? getWordIds(lookUpSpelling(text, scope)) : [];
  if (otherWordIds.length > 0) {
    throw new Error(`not a form of "${wordId}"; it fits ${otherWordIds.join(", ")}`);
  }
  const corrections = lookUpSpelling(text, scope, { wordId, requireMacra: false }).map(
    ({ spelling, enclitic = "", word }) =>
      `"${spelling}${enclitic}" (${word.id}, chapter ${word.chapterId})`
  );
  if (corrections.length > 0) {
    throw new Error(`wrong macra or spelling; write ${[...new Set(corrections)].join(" or ")}`);
  }
  throw new Error(
    `no word has this form${isCapitalized(text) ? "; a name belongs in names.yaml" : ""}`
  );
}

/** Returns the analyses of `token` that its annotation and `scope` allow, and throws if there is none. */
export function findCandidates(token: SourceToken, scope: Scope): Candidate[] {
  const terms = splitTerms(token.annotation);
  const wordId = terms.find((term) => !isTagAbbreviation(term));
  const tags = terms.filter((term) => term !== wordId).map(expandTag);
  const annotated = requireSpelling(token.text, scope, wordId).filter(({ form }) =>
    hasTags(form, tags)
  );
  if (annotated.length === 0) {
    throw new Error(`the form is not ${tags.join(" ")}`);
  }

  const common = preferCandidates(
    restrictToScope(annotated, scope),
    (candidate) => !isRare(candidate)
  );
  const candidates = preferCandidates(common, ({ spelling }) => isCapitalized(spelling));
  return preferCandidates(
    candidates,
    (candidate) => !candidates.some((other) => isOwnEntryOf(other, candidate))
  );
}

export function getWordIds(candidates: Candidate[]): string[] {
  return [...new Set(candidates.map(({ word }) => word.id))].sort();
}

/** A rare analysis counts only if it is annotated or the token has no other. */
function isRare(candidate: Candidate): boolean {
  const { word, form } = candidate;
  const isPassiveImperative =
    form.tags.includes("imperative") && getDisplayTags(word, form.tags).includes("passive");
  return (
    isPassiveImperative ||
    form.tags.includes("supine") ||
    hasTags(form, ["future", "imperative"]) ||
    isShortForm(candidate)
  );
}

/** Whether `entry` lists the form `base` as a word of its own: quid of quis, bene or melior of bonus. */
function isOwnEntryOf({ word: entry }: Candidate, base: Candidate): boolean {
  if (entry.formOf === base.word.id) {
    return true;
  }
  return (
    entry.id !== base.word.id &&
    hasAnyTag(base.form, DERIVATION_TAGS) &&
    analyzeLexemeForm(entry.lemma, base.word).some((analysis) =>
      hasAnyTag(analysis.form, DERIVATION_TAGS)
    )
  );
}
