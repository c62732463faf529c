import type { Course } from "@/domain/course";

import { matchesCell } from "../forms";
import type { Answer, AnswerCheck, ExerciseItem, TextItem, TypeFormItem } from "../types";
import { CORRECT, INCORRECT } from "./answerChecks";
import { findTileError } from "./tiles";
import { extractTypedForm } from "./typedForm";
import { checkTypedLatin } from "./typedLatin";
import { checkTypedMeaning } from "./typedMeaning";

/** In UTF-16 code units. Longer input is incorrect without being parsed. */
export const MAX_ANSWER_LENGTH = 120;

export function canSubmitAnswer(answer: Answer): boolean {
  if (answer.type === "tiles") {
    return answer.tileIds.length > 0;
  }
  if (answer.type !== "text") {
    return true;
  }
  return answer.text.length <= MAX_ANSWER_LENGTH && answer.text.trim() !== "";
}

function checkTypedForm(course: Course, item: TypeFormItem, input: string): AnswerCheck {
  const text = extractTypedForm(item, input);
  return matchesCell(text, course.getWord(item.wordId), item.tags) ? CORRECT : INCORRECT;
}

function checkText(course: Course, item: TextItem, input: string): AnswerCheck {
  if (item.type === "typeForm") {
    return checkTypedForm(course, item, input);
  }
  const checkTypedWord = item.type === "typeLatin" ? checkTypedLatin : checkTypedMeaning;
  return checkTypedWord(course, course.getWord(item.word.id), input, item.language);
}

/** Throws if the type of `answer` does not fit `item`. */
export function checkAnswer(course: Course, item: ExerciseItem, answer: Answer): AnswerCheck {
  if (answer.type === "revealed" || !canSubmitAnswer(answer)) {
    return INCORRECT;
  }
  if (answer.type === "choice" && "choices" in item) {
    return answer.choice === item.correctChoice ? CORRECT : INCORRECT;
  }
  if (answer.type === "tiles" && "tiles" in item) {
    return findTileError(item, answer.tileIds) ? INCORRECT : CORRECT;
  }
  if (answer.type === "text" && !("choices" in item) && !("tiles" in item)) {
    return checkText(course, item, answer.text);
  }
  throw new Error(`An item of type "${item.type}" takes no answer of type "${answer.type}"`);
}
