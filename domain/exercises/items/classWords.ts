import type { Word } from "@/domain/course";
import { findForms, type Form, isDeponent, matchesForm, type Tag } from "@/domain/latin";

import { getCardClass, IRREGULAR_CLASS_PREFIX } from "../cards";
import { pickIndex } from "../random";
import { listClassWords } from "../wordIndex";
import type { ItemContext } from "./itemContext";

export type ClassForm = Readonly<{ word: Word; form: Form }>;

type ClassScope = Pick<ItemContext, "course" | "scopeChapterId" | "random">;

/**
 * False for the passive of an intransitive or semi-deponent verb, which is impersonal or active in
 * meaning and so does not stand for its class.
 */
export function isTypicalOfClass(word: Word, tags: readonly Tag[]): boolean {
  if (!tags.includes("passive") && !tags.includes("gerundive")) {
    return true;
  }
  if (word.wordClasses.includes("semi-deponent")) {
    return false;
  }
  return !word.flags?.includes("intransitive") || isDeponent(word);
}

/** Returns the form with `tags` if it is introduced, in `cardClass` and not spelt like the lemma. */
function findDrillableForm(
  { course, scopeChapterId }: ClassScope,
  word: Word,
  cardClass: string,
  tags: readonly Tag[]
): Form | undefined {
  if (word.chapterId > scopeChapterId) {
    return undefined;
  }
  const forms = findForms(word, tags);
  const form = forms.at(0);
  const isDrillable =
    form !== undefined &&
    getCardClass(word, form) === cardClass &&
    course.isFormIntroduced(word, form.tags, scopeChapterId) &&
    !forms.some((candidate) => matchesForm(word.lemma, candidate));
  return isDrillable ? form : undefined;
}

function listCardClassWords({ course, scopeChapterId }: ClassScope, cardClass: string): Word[] {
  if (cardClass.startsWith(IRREGULAR_CLASS_PREFIX)) {
    const word = course.findWord(cardClass.slice(IRREGULAR_CLASS_PREFIX.length));
    return word ? [word] : [];
  }
  return listClassWords(course, cardClass).filter((word) => word.chapterId <= scopeChapterId);
}

/** Picks a random word of `cardClass` that passes `isEligible` and has a drillable form with `tags`. */
export function pickClassForm(
  scope: ClassScope,
  cardClass: string,
  tags: readonly Tag[],
  isEligible: (word: Word) => boolean
): ClassForm | undefined {
  const words = listCardClassWords(scope, cardClass);
  const startIndex = pickIndex(words.length, scope.random);
  for (let offset = 0; offset < words.length; offset += 1) {
    const word = words[(startIndex + offset) % words.length];
    const form = isEligible(word) && findDrillableForm(scope, word, cardClass, tags);
    if (form) {
      return { word, form };
    }
  }
  return undefined;
}
