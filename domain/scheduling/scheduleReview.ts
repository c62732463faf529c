import { getDayStart, toLocalDate } from "@/domain/progress";
import type { CardTarget, ReviewCard, Timestamp } from "@/domain/progress";

/** SM-2 quality: 5 is correct, 3 is correct with a hint, 1 is wrong or revealed. */
export type Grade = 1 | 3 | 5;

const MIN_PASSING_GRADE = 3;
const MIN_EASINESS = 1.3;
const MAX_EASINESS = 2.5;
const MAX_INTERVAL_DAYS = 365;

export function getGrade({
  isCorrect,
  usedHint,
}: {
  isCorrect: boolean;
  usedHint: boolean;
}): Grade {
  if (!isCorrect) {
    return 1;
  }
  return usedHint ? 3 : 5;
}

export function isPassingGrade(grade: Grade): boolean {
  return grade >= MIN_PASSING_GRADE;
}

/** Returns an unanswered card that is due today and has the oldest stamp. */
export function createReviewCard(target: CardTarget, now: Timestamp): ReviewCard {
  return {
    id: target.id,
    targetId: target.targetId,
    skill: target.skill,
    chapterId: target.chapterId,
    easiness: MAX_EASINESS,
    intervalDays: 0,
    repetitions: 0,
    lapses: 0,
    dueAt: getDayStart(now, 0),
    lastAdvancedDate: null,
    lastLapsedDate: null,
    missedWordId: null,
    updatedAt: 0,
    writeId: "",
  };
}

function getNextEasiness({ easiness }: ReviewCard, grade: Grade): number {
  const next = easiness + 0.1 - (5 - grade) * (0.08 + (5 - grade) * 0.02);
  // Every step is a multiple of 0.01, so rounding only removes floating-point error.
  return Math.min(MAX_EASINESS, Math.max(MIN_EASINESS, Math.round(next * 100) / 100));
}

function getNextIntervalDays({ repetitions, intervalDays, easiness }: ReviewCard): number {
  if (repetitions === 0) {
    return 1;
  }
  if (repetitions === 1) {
    return 6;
  }
  return Math.min(MAX_INTERVAL_DAYS, Math.round(intervalDays * easiness));
}

/**
 * Applies SM-2 without changing the stamp. For a passing `grade` on a local day on which the card
 * already advanced or lapsed, returns `card` itself.
 */
export function scheduleReview(card: ReviewCard, grade: Grade, now: Timestamp): ReviewCard {
  const today = toLocalDate(now);
  if (!isPassingGrade(grade)) {
    return {
      ...card,
      easiness: getNextEasiness(card, grade),
      intervalDays: 1,
      repetitions: 0,
      lapses: card.lapses + 1,
      dueAt: getDayStart(now, 1),
      lastLapsedDate: today,
    };
  }
  if (card.lastAdvancedDate === today || card.lastLapsedDate === today) {
    return card;
  }

  const intervalDays = getNextIntervalDays(card);
  return {
    ...card,
    easiness: getNextEasiness(card, grade),
    intervalDays,
    repetitions: card.repetitions + 1,
    dueAt: getDayStart(now, intervalDays),
    lastAdvancedDate: today,
  };
}
