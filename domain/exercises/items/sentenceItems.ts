import type { AnnotatedSentence } from "@/domain/course";
import type { AnswerMode } from "@/domain/progress";

import { getUnitCardTarget } from "../cards";
import { pickOne, shuffleValues } from "../random";
import { listPhrases } from "../sentencePhrases";
import type { BuildSentenceItem, FindElementItem, IdentifyElementItem, ItemBase } from "../types";
import { createElementQuestion } from "./elementQuestions";
import type { ItemContext } from "./itemContext";

export function createSentenceItem(
  context: ItemContext,
  sentence: AnnotatedSentence,
  mode: AnswerMode
): BuildSentenceItem | IdentifyElementItem | FindElementItem {
  const { language, scopeChapterId, random } = context;
  const { id, chapterId, clauses, distractors } = sentence;
  const base: Omit<ItemBase, "hint"> = {
    skill: "syntax",
    language,
    scopeChapterId,
    card: getUnitCardTarget(sentence.grammarUnitId, chapterId),
    target: { id, chapterId, skill: "syntax" },
    solution: { text: sentence.la, endingRange: null, detail: sentence[language] },
  };
  if (mode === "recognition") {
    return { ...base, ...createElementQuestion(context, sentence) };
  }

  const phraseTexts = listPhrases(clauses).map(({ text }) => text);
  const tiles = shuffleValues([...phraseTexts, ...distractors], random).map((text, index) => ({
    id: `tile-${index}`,
    text,
  }));
  const distractorTiles = tiles.filter(({ text }) => distractors.includes(text));
  return {
    ...base,
    type: "buildSentence",
    translation: sentence[language],
    tiles,
    clauses,
    hint: {
      kind: "removeTile",
      tileId: pickOne(distractorTiles, random).id,
      tileCount: phraseTexts.length,
    },
  };
}
