import type { Word } from "@/domain/course";
import {
  DEGREES,
  findForm,
  findForms,
  type Form,
  GENDERS,
  inflectLexeme,
  NUMBERS,
  PERSONS,
  type Tag,
  TENSES,
  VOICES,
} from "@/domain/latin";

import { getTagDistance, MAIN_CASES } from "../forms";
import { shuffleValues } from "../random";
import type { Random } from "../types";
import { MAX_DISTRACTOR_COUNT, MIN_DISTRACTOR_COUNT } from "./choices";
import type { ItemContext } from "./itemContext";
import { pickDistractorWords } from "./wordDistractors";

/** The values of each category. The positive degree has no tag. */
const TAG_CATEGORIES: readonly (readonly (Tag | undefined)[])[] = [
  MAIN_CASES,
  NUMBERS,
  GENDERS,
  PERSONS,
  TENSES,
  VOICES,
  ["indicative", "subjunctive", "imperative"],
  [undefined, ...DEGREES],
];

/** Returns the tag sets that differ from `tags` in one category, taking the categories in turn. */
function listAdjacentTags(tags: readonly Tag[], random: Random): Tag[][] {
  return shuffleValues(tags, random)
    .flatMap((tag) => {
      const category = TAG_CATEGORIES.find((values) => values.includes(tag)) ?? [];
      const otherTags = tags.filter((other) => other !== tag);
      const replacements = category.filter((value) => value !== tag);
      return shuffleValues(replacements, random).map((replacement, rank) => ({
        tags: otherTags.concat(replacement ?? []),
        rank,
      }));
    })
    .sort((left, right) => left.rank - right.rank)
    .map((adjacent) => adjacent.tags);
}

function listFormsByDistance(word: Word, tags: readonly Tag[], random: Random): Form[] {
  return inflectLexeme(word)
    .map((form) => ({ form, distance: getTagDistance(form.tags, tags) + random() }))
    .sort((left, right) => left.distance - right.distance)
    .map(({ form }) => form);
}

/**
 * Picks introduced forms of `word` near the cell with `tags`, none spelt like a form that passes.
 * While the word has too few forms, as in chapter 1, forms of another word fill up.
 */
export function pickDistractorForms(
  context: ItemContext,
  word: Word,
  tags: readonly Tag[]
): string[] {
  const { course, scopeChapterId, random } = context;
  const usedSpellings = findForms(word, tags).flatMap((form) => form.spellings);
  const distractors: string[] = [];
  const isComplete = (): boolean => distractors.length === MAX_DISTRACTOR_COUNT;
  const addForm = (source: Word, form: Form | undefined): void => {
    if (!form || isComplete() || usedSpellings.includes(form.spellings[0])) {
      return;
    }
    if (!course.isFormIntroduced(source, form.tags, scopeChapterId)) {
      return;
    }
    usedSpellings.push(form.spellings[0]);
    distractors.push(form.spellings[0]);
  };
  const addNearestForms = (source: Word): void => {
    if (isComplete()) {
      return;
    }
    listFormsByDistance(source, tags, random).forEach((form) => addForm(source, form));
  };

  for (const adjacentTags of listAdjacentTags(tags, random)) {
    if (!isComplete()) {
      addForm(word, findForm(word, adjacentTags));
    }
  }
  addNearestForms(word);
  if (distractors.length < MIN_DISTRACTOR_COUNT) {
    pickDistractorWords(context, word).forEach(addNearestForms);
  }
  return distractors;
}
