import { createChanges, findCard, stampEdit } from "@/domain/progress";
import type {
  CardTarget,
  LearnerProgress,
  ProgressChanges,
  SessionKind,
  WriteContext,
} from "@/domain/progress";

import { isCardDue } from "./dueCards";
import { createReviewCard, type Grade, isPassingGrade, scheduleReview } from "./scheduleReview";

export type CardAnswer = Readonly<{
  target: CardTarget;
  grade: Grade;
  sessionKind: SessionKind;
  /** The word on which an inflection class card was asked. */
  wordId?: string;
}>;

/** Grades the target's card, creating it on the first answer. Empty if the card does not change. */
export function gradeCard(
  progress: LearnerProgress,
  { target, grade, sessionKind, wordId }: CardAnswer,
  context: WriteContext
): ProgressChanges {
  const card = findCard(progress, target) ?? createReviewCard(target, context.now);
  const isPassed = isPassingGrade(grade);
  const advancesOnlyWhenDue = sessionKind === "flash" || sessionKind === "practice";
  if (isPassed && advancesOnlyWhenDue && !isCardDue(card, context.now)) {
    return createChanges();
  }

  const scheduledCard = scheduleReview(card, grade, context.now);
  if (scheduledCard === card) {
    return createChanges();
  }

  const gradedCard = {
    ...scheduledCard,
    chapterId: target.chapterId,
    missedWordId: isPassed ? null : (wordId ?? null),
    ...stampEdit(card, context),
  };
  return createChanges({ cards: [gradedCard] });
}
