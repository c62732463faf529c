import type { Word } from "@/domain/course";
import {
  CASES,
  findForm,
  findForms,
  type Form,
  getInflectionClass,
  matchesForm,
  stripMacra,
  type Tag,
} from "@/domain/latin";

import type { SplitForm } from "./types";

export const MAIN_CASES = CASES.filter((tag) => tag !== "vocative" && tag !== "locative");

/** Throws if the form does not exist, which the content compiler rules out for its form items. */
export function getForm(word: Word, tags: readonly Tag[]): Form {
  const form = findForm(word, tags);
  if (!form) {
    throw new Error(`Word "${word.id}" has no form with tags [${tags.join(", ")}]`);
  }
  return form;
}

/** True if `text` spells any form of `word` that has `tags`. */
export function matchesCell(text: string, word: Word, tags: readonly Tag[]): boolean {
  return findForms(word, tags).some((form) => matchesForm(text, form));
}

/** Their forms end in a form of esse (pos-sum) or in a fixed suffix (utr-āque), not in an ending. */
const UNSPLIT_CLASS_PATTERN =
  /esse|posse|^irregular-(idem|uterque|quidam|quis.+|quicumque|quivis)$/;

/** An irregular adverb (magis) or a form whose stem has no vowel (h-oc, qu-em) gets no ending. */
export function splitForm(word: Word, { stem, ending, tags, isIrregular }: Form): SplitForm {
  const hasVowel = /[aeiouy]/i.test(stripMacra(stem).replace("qu", ""));
  const isIrregularAdverb = isIrregular && tags.includes("adverb");
  return hasVowel && !isIrregularAdverb && !UNSPLIT_CLASS_PATTERN.test(getInflectionClass(word))
    ? { stem, ending }
    : { stem: stem + ending, ending: "" };
}

/** Counts the tags that only one of the two lists has. */
export function getTagDistance(first: readonly Tag[], second: readonly Tag[]): number {
  const sharedCount = first.filter((tag) => second.includes(tag)).length;
  return first.length + second.length - 2 * sharedCount;
}
