import { TAGS, type Tag } from "./types";

type Tagged = { readonly tags: readonly Tag[] };

/** The tags of forms that a dictionary can also list as words of their own: bene, melior. */
export const DERIVATION_TAGS: readonly Tag[] = ["comparative", "superlative", "adverb"];

function sortTags(tags: readonly string[]): Tag[] {
  return TAGS.filter((tag) => tags.includes(tag));
}

/** Parses tags separated by spaces or hyphens into canonical order. Throws on an unknown tag. */
export function parseTags(text: string): Tag[] {
  const names = text.split(/[\s-]+/).filter((name) => name !== "");
  const tags = sortTags(names);
  const unknownName = names.find((name) => !tags.some((tag) => tag === name));
  if (unknownName !== undefined) {
    throw new Error(`Unknown tag "${unknownName}" in "${text}"`);
  }
  return tags;
}

/** Returns the `Form.key` of the form with exactly `tags`, given in any order. */
export function getTagKey(tags: readonly Tag[]): string {
  return sortTags(tags).join("-");
}

export function hasTags(form: Tagged, tags: readonly Tag[]): boolean {
  // Innermost loop of every lookup: without a JIT, a callback or iterator triples its cost.
  for (let index = 0; index < tags.length; index += 1) {
    if (!form.tags.includes(tags[index])) {
      return false;
    }
  }
  return true;
}

export function hasAnyTag(form: Tagged, tags: readonly Tag[]): boolean {
  return tags.some((tag) => form.tags.includes(tag));
}
