import {
  BOSS_ITEM_COUNT,
  BOSS_PASS_COUNT,
  isBossPassed,
  isChapterTestPassed,
} from "@/domain/progress";

import type { AnswerContext, SummaryContext } from "./context";
import type { MascotAdvice } from "./situations";

const CELEBRATED_RUN_LENGTHS = [3, 5, 8, 10, 15];
const DIFFICULT_SESSION_ACCURACY = 0.6;

export function selectAnswerAdvice({ result, runLength, boss }: AnswerContext): MascotAdvice {
  if (boss) {
    const missingCount = BOSS_PASS_COUNT - boss.correctCount;
    const isUndecided = missingCount > 0 && missingCount <= BOSS_ITEM_COUNT - boss.answeredCount;
    if (isUndecided) {
      return result === "correct"
        ? { situation: "bossHit", values: { count: missingCount } }
        : { situation: "bossMiss" };
    }
  }
  if (result === "correct" && CELEBRATED_RUN_LENGTHS.includes(runLength)) {
    return { situation: "correctRun", values: { count: runLength } };
  }
  return { situation: result };
}

/** A lost boss or test comes first, because the learner needs its advice; then the rarest success. */
export function selectSummaryAdvice(context: SummaryContext): MascotAdvice {
  const { sessionKind, correctCount, totalCount, newRank, newStreakDays = 0 } = context;
  const values = { correct: correctCount, total: totalCount };

  if (sessionKind === "boss" && !isBossPassed(correctCount)) {
    return { situation: "bossLost", values: { skill: context.weakestSkill ?? "vocab" } };
  }
  if (
    sessionKind === "chapterTest" &&
    !isChapterTestPassed(correctCount) &&
    !context.hasMasteredChapter
  ) {
    return { situation: "testFailed" };
  }
  if (context.hasCompletedCourse) {
    return { situation: "courseComplete" };
  }
  if (newRank) {
    return { situation: "newRank", values: { rank: newRank } };
  }
  if (sessionKind === "boss") {
    return { situation: "bossWon" };
  }
  if (context.hasMasteredChapter) {
    return { situation: "chapterMastered" };
  }
  if (context.isFlashRecord) {
    return { situation: "flashRecord", values };
  }
  if (newStreakDays > 1) {
    return { situation: "streakExtended", values: { count: newStreakDays } };
  }
  if (newStreakDays === 1) {
    return { situation: "goalReached" };
  }
  if (sessionKind === "flash") {
    return { situation: "flashFinished", values };
  }
  if (context.isPerfect) {
    return { situation: "perfect" };
  }
  if (sessionKind === "reading") {
    return { situation: "readingFinished" };
  }
  if (correctCount < totalCount * DIFFICULT_SESSION_ACCURACY) {
    return { situation: "sessionDifficult" };
  }
  return { situation: "sessionFinished", values };
}
