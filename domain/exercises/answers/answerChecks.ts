import type { AnswerCheck } from "../types";

export const CORRECT: AnswerCheck = { isCorrect: true, note: null };
export const INCORRECT: AnswerCheck = { isCorrect: false, note: null };
