export { canSubmitAnswer, checkAnswer, MAX_ANSWER_LENGTH } from "./answers/checkAnswer";
export { diagnoseAnswer } from "./answers/diagnoseAnswer";
export { evaluateAnswer } from "./answers/evaluateAnswer";
export { getWordCardTarget } from "./cards";
export { type AdaptiveMix, getAdaptiveMix, type MixReason, SKILLS } from "./mix";
export { omitOrphanedCards } from "./orphanedCards";
export { applyAnswer, finishSession, type SessionOutcome } from "./progressChanges";
export { createRandom, pickOne } from "./random";
export { listPhrases } from "./sentencePhrases";
export { buildBossSession, buildChapterTestSession } from "./sessions/assessments";
export {
  buildFlashSession,
  extendFlashSession,
  FLASH_DURATION_MS,
  getFlashRemainingMs,
} from "./sessions/flash";
export { buildLessonSession } from "./sessions/lesson";
export { replaceListeningItems } from "./sessions/listening";
export { buildPracticeSession } from "./sessions/practice";
export { buildReplaySession } from "./sessions/replay";
export { buildReviewSession } from "./sessions/review";
export type * from "./types";
