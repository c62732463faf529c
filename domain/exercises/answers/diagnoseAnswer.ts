import type { Course, Language, Word } from "@/domain/course";
import { analyzeLexemeForm, findForm, stripMacra } from "@/domain/latin";

import { getForm } from "../forms";
import { getHeadToken, splitToken } from "../items/phraseAnalysis";
import {
  findWordsByMeaning,
  listMeaningVariants,
  type MeaningVariant,
  removeBrackets,
} from "../meanings";
import { listPhrases } from "../sentencePhrases";
import type {
  Answer,
  BuildSentenceItem,
  ChooseFormItem,
  Diagnosis,
  ExerciseItem,
  TypeFormItem,
  WordTextItem,
} from "../types";
import { summarizeWord } from "../wordSummary";
import { canSubmitAnswer } from "./checkAnswer";
import { diagnoseDifferentWord, diagnoseMalformation, diagnoseOtherForm } from "./latinDiagnosis";
import { createDiffSegments, getCommonEdges } from "./textDifference";
import { findTileError } from "./tiles";
import { extractTypedForm } from "./typedForm";
import { listReadings, splitMeanings } from "./typedMeaning";

/** Marks the letters in which `input` differs from the most similar of `solutions`. */
function diagnoseUnrecognized(input: string, solutions: readonly string[]): Diagnosis {
  const given = input.normalize("NFC").trim();
  const foldLetters = (text: string): string => stripMacra(text).toLowerCase();
  const [{ solution, edges }] = solutions
    .map((text) => ({
      solution: text,
      edges: getCommonEdges(foldLetters(given), foldLetters(text)),
    }))
    .sort(
      ({ edges: left }, { edges: right }) =>
        right.prefixLength + right.suffixLength - left.prefixLength - left.suffixLength
    );
  return {
    kind: "unrecognized",
    given: createDiffSegments(given, edges),
    expected: createDiffSegments(solution, edges),
  };
}

function diagnoseForm(
  course: Course,
  item: ChooseFormItem | TypeFormItem,
  input: string
): Diagnosis {
  const word = course.getWord(item.wordId);
  const expected = getForm(word, item.tags);
  const text = extractTypedForm(item, input);
  const requiresMacra = item.type === "chooseForm";
  return (
    diagnoseOtherForm(course, item, { text, word, expected, requiresMacra }) ??
    diagnoseMalformation(text, word, expected) ??
    diagnoseDifferentWord(course, item, text, word) ??
    diagnoseUnrecognized(text, [item.solution.text])
  );
}

function diagnoseTypedLatin(course: Course, item: WordTextItem, text: string): Diagnosis {
  const word = course.getWord(item.word.id);
  const expected = analyzeLexemeForm(word.lemma, word).find(
    ({ form }) => form.spellings[0] === word.lemma && !form.tags.includes("imperative")
  )?.form;
  return (
    (expected && diagnoseOtherForm(course, item, { text, word, expected })) ??
    diagnoseDifferentWord(course, item, text, word) ??
    diagnoseUnrecognized(text, [word.lemma])
  );
}

/** Lists the typed meaning among those of `word`, even if it is one that is never shown. */
function createMeaningDiagnosis(
  word: Word,
  readings: readonly MeaningVariant[],
  language: Language
): Diagnosis {
  const typedMeanings = listMeaningVariants(word, language)
    .filter((variant) => readings.some(({ key }) => key === variant.key))
    .map(({ source }) => source);
  const meanings = [...new Set([...word.meanings[language], ...typedMeanings])];
  return { kind: "differentWord", word: { ...summarizeWord(word, language), meanings } };
}

/** Of several words with the typed meaning, the one spelt most like the prompt was confused. */
function diagnoseTypedMeaning(course: Course, item: WordTextItem, input: string): Diagnosis {
  const { language, scopeChapterId } = item;
  const word = course.getWord(item.word.id);
  const getSimilarity = (other: Word): number =>
    getCommonEdges(other.lemmaPlain, word.lemmaPlain).prefixLength + Number(other.pos === word.pos);
  for (const part of splitMeanings(input, language)) {
    const readings = listReadings(part, word, language);
    const words = readings.flatMap(({ key }) => findWordsByMeaning(course, key, language));
    const match = words
      .filter((other) => other.chapterId <= scopeChapterId || other.lemmaPlain === word.lemmaPlain)
      .sort((left, right) => getSimilarity(right) - getSimilarity(left))
      .at(0);
    if (match && !words.includes(word)) {
      return createMeaningDiagnosis(match, readings, language);
    }
  }
  const meanings = item.word.meanings.map((meaning) => removeBrackets(meaning).trim());
  return diagnoseUnrecognized(input, meanings);
}

/** Reads a distractor tile as another form of a word in one of the tiles that were left out. */
function diagnoseWrongTile(
  course: Course,
  item: BuildSentenceItem,
  tileIds: readonly string[],
  tileText: string
): Diagnosis | undefined {
  const unusedTexts = item.tiles.filter(({ id }) => !tileIds.includes(id)).map(({ text }) => text);
  const terms = tileText.split(" ");
  for (const phrase of listPhrases(item.clauses)) {
    if (!unusedTexts.includes(phrase.text)) {
      continue;
    }
    const token = getHeadToken(phrase);
    const { wordId, analyses } = token;
    const word = course.findWord(wordId);
    // With several analyses left, naming one as the expected form could be wrong.
    const expected = word && analyses.length === 1 && findForm(word, analyses[0]);
    if (!word || !expected) {
      continue;
    }
    // A compound form (amātus est) has two terms and is tried before its participle.
    const termPairs = terms.slice(1).map((term, index) => `${terms[index]} ${term}`);
    for (const text of [...termPairs, ...terms]) {
      const attempt = {
        text,
        word,
        expected,
        requiresMacra: true,
        requiresSingleReading: text !== tileText,
      };
      const diagnosis = diagnoseOtherForm(course, item, attempt);
      if (diagnosis) {
        // The sentence can have another spelling than the paradigm: carptās esse, cēpēre.
        return { ...diagnosis, expected: splitToken(course, token) };
      }
    }
  }
  return undefined;
}

function diagnoseTiles(
  course: Course,
  item: BuildSentenceItem,
  tileIds: readonly string[]
): Diagnosis | null {
  const error = findTileError(item, tileIds) ?? null;
  if (error?.kind !== "wrongTile") {
    return error;
  }
  return diagnoseWrongTile(course, item, tileIds, error.text) ?? error;
}

/** `answer` must be incorrect. Returns null if it is revealed, empty or over the length limit. */
export function diagnoseAnswer(
  course: Course,
  item: ExerciseItem,
  answer: Answer
): Diagnosis | null {
  if (answer.type === "revealed" || !canSubmitAnswer(answer)) {
    return null;
  }
  if (answer.type === "tiles") {
    return item.type === "buildSentence" ? diagnoseTiles(course, item, answer.tileIds) : null;
  }
  const text = answer.type === "choice" ? answer.choice : answer.text;
  switch (item.type) {
    case "chooseMeaning":
    case "chooseLatin":
    case "listen": {
      const word = course.getWord(item.wordIdsByChoice[text]);
      return { kind: "differentWord", word: summarizeWord(word, item.language) };
    }
    case "typeMeaning":
      return diagnoseTypedMeaning(course, item, text);
    case "typeLatin":
      return diagnoseTypedLatin(course, item, text);
    case "chooseForm":
    case "typeForm":
      return diagnoseForm(course, item, text);
    case "identifyElement":
      return { kind: "wrongElement", phrase: item.phrase };
    case "findElement":
      return item.query.kind === "construction"
        ? { kind: "wrongConstruction", clauseKind: item.query.clauseKind, text: item.correctChoice }
        : { kind: "wrongElement", phrase: item.phrase };
    case "buildSentence":
      return null;
  }
}
