import type { Course } from "@/domain/course";
import {
  type AnswerMode,
  combineChanges,
  createChanges,
  isBossPassed,
  isChapterMastered,
  isChapterTestPassed,
  type LearnerProgress,
  mergeChanges,
  type ProgressChanges,
  recordBossResult,
  recordChapterTestResult,
  scoreTarget,
  type SessionLog,
  type WriteContext,
} from "@/domain/progress";
import { createSessionLog } from "@/domain/rewards";
import { type CardOrigin, generateCards, getGrade, gradeCard } from "@/domain/scheduling";

import { listChapterCardTargets } from "./chapterCards";
import type { AnsweredItem, Diagnosis, ExerciseSession, ExerciseSkill } from "./types";

export type SessionOutcome = Readonly<{
  changes: ProgressChanges;
  /** Null for a replay. */
  log: SessionLog | null;
  /** Null unless the session is a boss or a chapter test. */
  isPassed: boolean | null;
}>;

/** Any other diagnosis counts against the item's own skill. */
const DIAGNOSED_SKILLS: Partial<Record<Diagnosis["kind"], ExerciseSkill>> = {
  otherForm: "form",
  foreignEnding: "form",
  wrongStem: "form",
  differentWord: "vocab",
};

/** If `changes` master the chapter, adds cards for those of its targets that were never asked. */
function addGeneratedCards(
  course: Course,
  progress: LearnerProgress,
  changes: ProgressChanges,
  { chapterId, origin }: { chapterId: number; origin: CardOrigin },
  context: WriteContext
): ProgressChanges {
  const chapter = course.getChapter(chapterId);
  const isMastered = changes.chapters.some((record) => record.mastered);
  if (!isMastered || isChapterMastered(progress, chapter)) {
    return changes;
  }
  const targets = listChapterCardTargets(course, chapter);
  const generated = generateCards(mergeChanges(progress, changes), targets, origin, context);
  return combineChanges(changes, generated);
}

/** Returns everything that one answer changes: its card, its target's score and the recent answers. */
export function applyAnswer(
  course: Course,
  progress: LearnerProgress,
  { kind: sessionKind }: Pick<ExerciseSession, "kind">,
  { item, isCorrect, usedHint, diagnosis }: AnsweredItem,
  context: WriteContext
): ProgressChanges {
  if (sessionKind === "replay") {
    return createChanges();
  }
  const skill = (diagnosis && DIAGNOSED_SKILLS[diagnosis.kind]) ?? item.skill;
  const grade = getGrade({ isCorrect, usedHint });
  const wordId = "task" in item && item.task.kind !== "principalPart" ? item.wordId : undefined;
  const changes = combineChanges(
    gradeCard(progress, { target: item.card, grade, sessionKind, wordId }, context),
    createChanges({ answers: [{ skill, correct: isCorrect }] })
  );
  if (!item.target || !isCorrect || usedHint) {
    return changes;
  }

  const { id, chapterId } = item.target;
  const mode: AnswerMode = "choices" in item ? "recognition" : "production";
  const score = scoreTarget(progress, course.getChapter(chapterId), id, mode, context.now);
  const mastery = { chapterId, origin: "mastery" } as const;
  return addGeneratedCards(course, progress, combineChanges(changes, score), mastery, context);
}

/**
 * Logs a session whose answers are already applied to `progress`, and records the result of a boss
 * or chapter test. The log's id is `context.writeId`.
 */
export function finishSession(
  course: Course,
  progress: LearnerProgress,
  { kind, chapterId, startedAt }: ExerciseSession,
  answeredItems: readonly AnsweredItem[],
  context: WriteContext
): SessionOutcome {
  if (kind === "replay") {
    return { changes: createChanges(), log: null, isPassed: null };
  }
  const correct = answeredItems.filter(({ isCorrect }) => isCorrect).length;
  const total = answeredItems.length;
  const usedHelp = answeredItems.some(({ usedHint }) => usedHint);
  const result = { id: context.writeId, kind, chapterId, correct, total, usedHelp, startedAt };
  const log = createSessionLog(progress, result, context.now);
  const logChanges = createChanges({ logs: [log] });
  if (chapterId === null || (kind !== "boss" && kind !== "chapterTest")) {
    return { changes: logChanges, log, isPassed: null };
  }

  const recordResult = kind === "boss" ? recordBossResult : recordChapterTestResult;
  const resultChanges = recordResult(progress, course.getChapter(chapterId), correct, context.now);
  const changes = combineChanges(logChanges, resultChanges);
  const mastery = { chapterId, origin: kind === "boss" ? "mastery" : "chapterTest" } as const;
  return {
    changes: addGeneratedCards(course, progress, changes, mastery, context),
    log,
    isPassed: kind === "boss" ? isBossPassed(correct) : isChapterTestPassed(correct),
  };
}
