import type { FormSelector } from "@/domain/course";

import { expandTag, isTagAbbreviation } from "../source/notation";
import type { Dictionary } from "./dictionary";
import { WORD_CLASSES } from "./wordClasses";

/** Parses terms such as `verb-3/verb-4` and `fut`. */
export function parseSelector(terms: string[]): FormSelector {
  const selector: FormSelector = { wordTerms: [], tagTerms: [] };
  for (const term of terms) {
    const alternatives = term.split("/");
    if (alternatives.some(isTagAbbreviation)) {
      selector.tagTerms.push(alternatives.map(expandTag));
    } else {
      selector.wordTerms.push(alternatives);
    }
  }
  return selector;
}

/** Throws unless every word term of `selector` names classes and words of `dictionary`. */
export function assertKnownTerms(selector: FormSelector, dictionary: Dictionary): void {
  const unknownName = selector.wordTerms
    .flat()
    .find((name) => !WORD_CLASSES.includes(name) && !dictionary.wordsById.has(name));
  if (unknownName !== undefined) {
    throw new Error(`"${unknownName}" is not a tag, a class or a word id`);
  }
}
