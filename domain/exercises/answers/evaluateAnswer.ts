import type { Course } from "@/domain/course";

import type { Answer, AnsweredItem, ExerciseItem } from "../types";
import { checkAnswer } from "./checkAnswer";
import { diagnoseAnswer } from "./diagnoseAnswer";

/** Checks `answer` and diagnoses it if it is incorrect. */
export function evaluateAnswer(
  course: Course,
  item: ExerciseItem,
  answer: Answer,
  usedHint: boolean
): AnsweredItem {
  const check = checkAnswer(course, item, answer);
  const diagnosis = check.isCorrect ? null : diagnoseAnswer(course, item, answer);
  return { ...check, item, answer, usedHint, diagnosis };
}
