import type { Word } from "@/domain/course";
import type { AnswerMode } from "@/domain/progress";

import { checkTypedLatin } from "../answers/typedLatin";
import { getWordCardTarget } from "../cards";
import { hasMeaning, normalizeMeaning, removeBrackets } from "../meanings";
import { pickOne } from "../random";
import type { ItemBase, WordChoiceItem, WordSummary, WordTextItem } from "../types";
import { summarizeWord } from "../wordSummary";
import { createChoices } from "./choices";
import { createEliminationHint, createWordPrefixHint } from "./hints";
import type { ItemContext } from "./itemContext";
import { pickDistractorWords } from "./wordDistractors";

const CHOICE_MEANING_COUNT = 2;

function createBase(
  { language, scopeChapterId }: ItemContext,
  word: Word,
  isIntoLatin: boolean
): Omit<ItemBase, "hint"> & { word: WordSummary } {
  const summary = summarizeWord(word, language);
  const meanings = summary.meanings.join(", ");
  return {
    skill: "vocab",
    language,
    scopeChapterId,
    card: getWordCardTarget(word),
    target: { id: word.id, chapterId: word.chapterId, skill: "vocab" },
    word: summary,
    solution: isIntoLatin
      ? { text: word.lemma, endingRange: null, detail: meanings }
      : { text: meanings, endingRange: null, detail: summary.dictionaryEntry },
  };
}

export function createWordChoiceItem(
  context: ItemContext,
  word: Word,
  type: WordChoiceItem["type"]
): WordChoiceItem {
  const isIntoLatin = type === "chooseLatin";
  const getLabel = ({ lemma, meanings }: Word): string =>
    isIntoLatin ? lemma : meanings[context.language].slice(0, CHOICE_MEANING_COUNT).join(", ");
  const distractors = pickDistractorWords(context, word);
  const choices = createChoices(getLabel(word), distractors.map(getLabel), context.random);
  return {
    ...createBase(context, word, isIntoLatin),
    ...choices,
    type,
    wordIdsByChoice: Object.fromEntries(
      [word, ...distractors].map((option) => [getLabel(option), option.id])
    ),
    hint:
      type === "listen" ? { kind: "spelling", lemma: word.lemma } : createEliminationHint(choices),
  };
}

export function createWordTextItem(
  context: ItemContext,
  word: Word,
  type: WordTextItem["type"]
): WordTextItem {
  const isIntoLatin = type === "typeLatin";
  const solution = isIntoLatin ? word.lemma : removeBrackets(word.meanings[context.language][0]);
  const isAnswer = (text: string): boolean =>
    isIntoLatin
      ? checkTypedLatin(context.course, word, text, context.language).isCorrect
      : hasMeaning(word, normalizeMeaning(text, context.language).key, context.language);
  return {
    ...createBase(context, word, isIntoLatin),
    type,
    hint: createWordPrefixHint(solution, isAnswer),
  };
}

export function createWordItem(
  context: ItemContext,
  word: Word,
  mode: AnswerMode
): WordChoiceItem | WordTextItem {
  if (mode === "production") {
    // A particle has a function rather than a translation, and that has no fixed wording.
    const isIntoLatin = word.pos === "particle" || context.random() < 0.5;
    return createWordTextItem(context, word, isIntoLatin ? "typeLatin" : "typeMeaning");
  }
  const types: WordChoiceItem["type"][] = ["chooseMeaning", "chooseLatin"];
  if (context.canListen && context.hasClip(word.id)) {
    types.push("listen");
  }
  return createWordChoiceItem(context, word, pickOne(types, context.random));
}
