import type { Word } from "@/domain/course";
import { findForm, type Form, type Tag } from "@/domain/latin";

import type { SplitForm } from "./types";

/** Throws if the form does not exist, which the content compiler rules out for its form items. */
export function getForm(word: Word, tags: readonly Tag[]): Form {
  const form = findForm(word, tags);
  if (!form) {
    throw new Error(`Word "${word.id}" has no form with tags [${tags.join(", ")}]`);
  }
  return form;
}

export function splitForm({ stem, ending }: Form): SplitForm {
  return { stem, ending };
}

/** Counts the tags that only one of the two lists has. */
export function getTagDistance(first: readonly Tag[], second: readonly Tag[]): number {
  const sharedCount = first.filter((tag) => second.includes(tag)).length;
  return first.length + second.length - 2 * sharedCount;
}
