import type { FormItem, Word } from "@/domain/course";
import {
  CASES,
  type Form,
  GENDERS,
  hasUnpredictableParts,
  NUMBERS,
  type Tag,
} from "@/domain/latin";
import type { AnswerMode } from "@/domain/progress";

import { getCardClass, getFormCardTarget, getPartsCardTarget } from "../cards";
import { listDisplayTags } from "../displayTags";
import { getForm, matchesCell, splitForm } from "../forms";
import type { PrincipalPart } from "../principalParts";
import type { ChooseFormItem, Hint, TypeFormItem } from "../types";
import { createChoices } from "./choices";
import { isTypicalOfClass, pickClassForm } from "./classWords";
import { pickDistractorForms } from "./formDistractors";
import { createEliminationHint, createFormPrefixHint } from "./hints";
import type { ItemContext } from "./itemContext";

/** A paradigm cell to ask for. `id` is set if it is a target of an exercise set. */
export type FormCell = Pick<FormItem, "chapterId" | "wordId" | "tags" | "agreesWith"> & {
  id?: string;
};

type FormItemBase = Omit<TypeFormItem, "type" | "card" | "target" | "hint" | "task">;

const AGREEMENT_TAGS: readonly Tag[] = [...CASES, ...NUMBERS, ...GENDERS];
/** Forms with these tags are built on the perfect or supine stem. */
const DERIVED_STEM_TAGS: readonly Tag[] = ["perfect", "pluperfect", "futurePerfect", "supine"];

function createBase(
  { course, language, scopeChapterId }: ItemContext,
  word: Word,
  form: Form,
  tags: readonly Tag[]
): FormItemBase {
  const [text] = form.spellings;
  const { stem, ending } = splitForm(word, form);
  const [meaning] = word.meanings[language];
  return {
    skill: "form",
    language,
    scopeChapterId,
    wordId: word.id,
    lemma: word.lemma,
    meaning,
    tags,
    displayTags: listDisplayTags(course, word, tags, scopeChapterId),
    solution: {
      text,
      endingRange: ending ? [stem.length, text.length] : null,
      detail: `${word.lemma}: ${meaning}`,
    },
  };
}

function createAgreementPrompt(
  { course, language }: ItemContext,
  noun: NonNullable<FormCell["agreesWith"]>,
  tags: readonly Tag[]
): Pick<TypeFormItem, "task" | "displayTags" | "hint"> {
  const [nounMeaning] = course.getWord(noun.wordId).meanings[language];
  const nounTags = tags.filter((tag) => AGREEMENT_TAGS.includes(tag));
  return {
    task: { kind: "agreement", nounForm: noun.form, nounMeaning },
    displayTags: tags.filter((tag) => !nounTags.includes(tag)),
    hint: { kind: "wordAnalysis", text: noun.form, tags: nounTags },
  };
}

function findModelHint(
  context: ItemContext,
  word: Word,
  form: Form,
  tags: readonly Tag[]
): Hint | undefined {
  // A model would suggest a wrong stem: salūtāvī for iūvī.
  if (tags.some((tag) => DERIVED_STEM_TAGS.includes(tag)) && hasUnpredictableParts(word)) {
    return undefined;
  }
  // A compound (adiuvāre for iuvāre) would spell out the solution.
  const isEligible = (other: Word): boolean =>
    !other.lemmaPlain.endsWith(word.lemmaPlain) && isTypicalOfClass(other, tags);
  const model = pickClassForm(context, getCardClass(word, form), tags, isEligible);
  // fortissimus is no model for ācerrimus.
  if (
    tags.includes("superlative") &&
    model?.form.stem.endsWith("issim") !== form.stem.endsWith("issim")
  ) {
    return undefined;
  }
  return (
    model && { kind: "modelForm", lemma: model.word.lemma, form: splitForm(model.word, model.form) }
  );
}

function createPrefixHint(word: Word, solution: string, tags: readonly Tag[]): Hint {
  return createFormPrefixHint(solution, word.lemma, (text) => matchesCell(text, word, tags));
}

export function createFormItem(
  context: ItemContext,
  { id, chapterId, wordId, tags, agreesWith }: FormCell,
  mode: AnswerMode
): ChooseFormItem | TypeFormItem {
  const word = context.course.getWord(wordId);
  const form = getForm(word, tags);
  const base = createBase(context, word, form, tags);
  const item: Omit<TypeFormItem, "type"> = {
    ...base,
    card: getFormCardTarget(getCardClass(word, form), tags, chapterId),
    target: id === undefined ? null : { id, chapterId, skill: "form" },
    ...(agreesWith
      ? createAgreementPrompt(context, agreesWith, base.displayTags)
      : { task: { kind: "inflection" }, hint: findModelHint(context, word, form, tags) ?? null }),
  };
  const { text } = item.solution;
  if (mode === "production") {
    return { ...item, type: "typeForm", hint: item.hint ?? createPrefixHint(word, text, tags) };
  }
  const choices = createChoices(text, pickDistractorForms(context, word, tags), context.random);
  return {
    ...item,
    ...choices,
    type: "chooseForm",
    hint: item.hint ?? createEliminationHint(choices),
  };
}

/** Always typed: plausible distractors would be forms that do not exist. */
export function createPrincipalPartItem(
  context: ItemContext,
  word: Word,
  { index, form, tags }: PrincipalPart
): TypeFormItem {
  const base = createBase(context, word, form, tags);
  return {
    ...base,
    type: "typeForm",
    card: getPartsCardTarget(word),
    target: null,
    task: {
      kind: "principalPart",
      parts: [...word.principalParts.slice(0, index).filter((part) => part !== "-"), null],
    },
    displayTags: tags.includes("participle")
      ? base.displayTags.filter((tag) => !AGREEMENT_TAGS.includes(tag))
      : base.displayTags,
    hint: createPrefixHint(word, base.solution.text, tags),
  };
}
