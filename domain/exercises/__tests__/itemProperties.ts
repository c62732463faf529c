import { analyzeForm } from "@/domain/latin";
import { getCorrectAnswer, getWrongAnswer } from "@/scripts/simulation";
import { course } from "@/services/course";

import { checkAnswer, createRandom, diagnoseAnswer } from "..";

const random = createRandom(1);

function isCorrect(item, answer) {
  return checkAnswer(course, item, answer).isCorrect;
}

function acceptsText(item, text) {
  return isCorrect(item, { type: "text", text });
}

function listDistractors({ choices = [], correctChoice }) {
  return choices.filter((choice) => choice !== correctChoice);
}

function analyzeReachedForm(text, chapterId) {
  return analyzeForm(text, course.getStemIndex(), course.findWord, { requireMacra: true }).filter(
    ({ lexemeId, form }) => course.isFormIntroduced(course.getWord(lexemeId), form.tags, chapterId)
  );
}

/** Judges the distractors by the rules for typed answers, or by analysing them. */
function hasCorrectDistractor(item) {
  const { choices: _, ...prompt } = item;
  const distractors = listDistractors(item);
  switch (item.type) {
    case "chooseLatin":
      return distractors.some((text) => acceptsText({ ...prompt, type: "typeLatin" }, text));
    case "chooseMeaning":
    case "listen":
      return distractors
        .flatMap((choice) => course.getWord(item.wordIdsByChoice[choice]).meanings[item.language])
        .some((text) => acceptsText({ ...prompt, type: "typeMeaning" }, text));
    case "chooseForm":
      return distractors
        .flatMap((text) => analyzeReachedForm(text, item.scopeChapterId))
        .some(({ lexemeId, form }) => lexemeId === item.wordId && form.key === item.tags.join("-"));
    case "buildSentence": {
      const { tileIds } = getCorrectAnswer(item);
      return item.tiles
        .filter(({ id }) => !tileIds.includes(id))
        .some(({ id }) =>
          tileIds.some((_, index) =>
            isCorrect(item, { type: "tiles", tileIds: tileIds.with(index, id) })
          )
        );
    }
    default:
      return distractors.some((choice) => isCorrect(item, { type: "choice", choice }));
  }
}

function listChapterIds(item) {
  const wordIds = [item.word?.id, item.wordId, ...Object.values(item.wordIdsByChoice ?? {})];
  return [
    item.card.chapterId,
    ...wordIds.filter(Boolean).map((id) => course.getWord(id).chapterId),
  ];
}

function revealsAnswer(item) {
  const { hint } = item;
  switch (hint?.kind) {
    case "removeChoices":
      return (
        hint.choices.includes(item.correctChoice) || item.choices.length - hint.choices.length !== 2
      );
    case "removeTile":
      return getCorrectAnswer(item).tileIds.includes(hint.tileId);
    case "initialLetters":
      return acceptsText(item, hint.prefix);
    case "modelForm":
      return hint.form.stem + hint.form.ending === item.solution.text;
    default:
      return false;
  }
}

function keepLetters(text) {
  return text.toLowerCase().replace(/\P{L}/gu, "");
}

const PROPERTIES = {
  "its own answer passes": (item) => isCorrect(item, getCorrectAnswer(item)),
  "each shown meaning passes": (item) =>
    item.type !== "typeMeaning" || item.word.meanings.every((text) => acceptsText(item, text)),
  "the dictionary entry passes": (item) =>
    item.type !== "typeLatin" || acceptsText(item, item.word.dictionaryEntry),
  "no distractor passes": (item) => !hasCorrectDistractor(item),
  "it has three or four distinct choices": ({ choices }) =>
    !choices || ([3, 4].includes(choices.length) && new Set(choices).size === choices.length),
  "copying the lemma fails": (item) => item.type !== "typeForm" || !acceptsText(item, item.lemma),
  "nothing is from a later chapter": (item, chapterId) =>
    Math.max(...listChapterIds(item)) <= chapterId,
  "every form exists and is introduced": (item, chapterId) =>
    item.skill !== "form" ||
    (item.choices ?? [item.solution.text]).every(
      (text) => analyzeReachedForm(text, chapterId).length > 0
    ),
  "the marked range is the phrase": ({ phraseRange, sentence, phrase }) =>
    !phraseRange || keepLetters(sentence.slice(...phraseRange)) === keepLetters(phrase.text),
  "the hint does not reveal the answer": (item) => !revealsAnswer(item),
  "a wrong answer is diagnosed": (item) =>
    diagnoseAnswer(course, item, getWrongAnswer(course, item, random)) !== null,
};

/** Describes each property that one of `items` violates for a learner in `chapterId`. */
export function listViolations(items, chapterId) {
  return items.flatMap((item) =>
    Object.entries(PROPERTIES)
      .filter(([, isSatisfied]) => !isSatisfied(item, chapterId))
      .map(
        ([name]) =>
          `${name}: ${item.type} ${item.card.id} "${item.solution.text}" [${item.choices ?? ""}]`
      )
  );
}
