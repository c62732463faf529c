import type { ReadingText } from "@/domain/course";
import {
  createChanges,
  type LearnerProgress,
  type ProgressChanges,
  type Timestamp,
} from "@/domain/progress";
import { createSessionLog } from "@/domain/rewards";

type ReadingAttempt = {
  id: string;
  startedAt: Timestamp;
  text: ReadingText;
  answerIndexes: readonly number[];
};

/** Glosses and translations are part of reading, so they do not count as help. */
export function finishReading(
  progress: LearnerProgress,
  { id, startedAt, text, answerIndexes }: ReadingAttempt,
  now: Timestamp
): ProgressChanges {
  const { chapterId, questions } = text;
  const correct = questions.filter(
    (question, index) => question.answerIndex === answerIndexes[index]
  ).length;
  const log = createSessionLog(
    progress,
    {
      id,
      kind: "reading",
      chapterId,
      correct,
      total: questions.length,
      usedHelp: false,
      startedAt,
    },
    now
  );
  return createChanges({ logs: [log] });
}
