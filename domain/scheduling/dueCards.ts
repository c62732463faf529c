import { getDayStart, getMonthKey, listCards, toLocalDate } from "@/domain/progress";
import type { LearnerProgress, LocalDate, ReviewCard, Timestamp } from "@/domain/progress";

export type DueForecastDay = Readonly<{ date: LocalDate; dueCount: number }>;

/** The number of review items suggested for today, and the number already done. */
export type ReviewTarget = Readonly<{ targetCount: number; reviewedCount: number }>;

const FORECAST_DAY_COUNT = 7;
const MAX_SMALL_BACKLOG_COUNT = 50;
const BACKLOG_CLEARING_DAYS = 2;
const REVIEW_TARGET_STEP = 10;
const MAX_REVIEW_TARGET = 150;

export function isCardDue(card: ReviewCard, now: Timestamp): boolean {
  return card.dueAt <= now;
}

/** True from a wrong answer until the card next advances. */
export function isCardLapsed(card: ReviewCard): boolean {
  return card.lapses > 0 && card.repetitions === 0;
}

function compareDueDates(left: ReviewCard, right: ReviewCard): number {
  return left.dueAt - right.dueAt || (left.id < right.id ? -1 : 1);
}

function filterDueCards(progress: LearnerProgress, now: Timestamp): ReviewCard[] {
  return listCards(progress).filter((card) => isCardDue(card, now));
}

/** Returns the due cards in review order: lapsed first, then the most overdue. */
export function listDueCards(progress: LearnerProgress, now: Timestamp): ReviewCard[] {
  const cards = filterDueCards(progress, now).sort(compareDueDates);
  return cards.filter(isCardLapsed).concat(cards.filter((card) => !isCardLapsed(card)));
}

export function countDueCards(progress: LearnerProgress, now: Timestamp): number {
  return filterDueCards(progress, now).length;
}

/** Returns the earliest `dueAt` after `now`, or null if there is none. */
export function getNextDueAt(progress: LearnerProgress, now: Timestamp): Timestamp | null {
  let nextDueAt = Infinity;
  for (const { dueAt } of listCards(progress)) {
    if (dueAt > now && dueAt < nextDueAt) {
      nextDueAt = dueAt;
    }
  }
  return nextDueAt === Infinity ? null : nextDueAt;
}

/** Returns seven days from today. Today's count includes overdue cards. */
export function getDueForecast(progress: LearnerProgress, now: Timestamp): DueForecastDay[] {
  const days = Array.from({ length: FORECAST_DAY_COUNT }, (_, dayOffset) => ({
    date: toLocalDate(getDayStart(now, dayOffset)),
    dueCount: 0,
  }));
  const dayEnds = days.map((_, dayOffset) => getDayStart(now, dayOffset + 1) - 1);
  for (const card of filterDueCards(progress, dayEnds[FORECAST_DAY_COUNT - 1])) {
    days[dayEnds.findIndex((dayEnd) => isCardDue(card, dayEnd))].dueCount++;
  }
  return days;
}

/**
 * Over a backlog of more than 50 cards, suggests half of it in whole sessions, from 50 to 150
 * items; otherwise returns null. Today's reviews count as backlog, so the target holds all day.
 */
export function getReviewTarget(progress: LearnerProgress, now: Timestamp): ReviewTarget | null {
  const today = toLocalDate(now);
  const reviewedCount = (progress.logsByMonth[getMonthKey(today)] ?? [])
    .filter((log) => log.kind === "review" && log.localDate === today)
    .reduce((sum, log) => sum + log.total, 0);
  const dueCount = countDueCards(progress, now);
  const backlogCount = dueCount + reviewedCount;
  if (dueCount === 0 || backlogCount <= MAX_SMALL_BACKLOG_COUNT) {
    return null;
  }

  const dailyShare =
    Math.ceil(backlogCount / BACKLOG_CLEARING_DAYS / REVIEW_TARGET_STEP) * REVIEW_TARGET_STEP;
  const targetCount = Math.min(MAX_REVIEW_TARGET, Math.max(MAX_SMALL_BACKLOG_COUNT, dailyShare));
  return { targetCount, reviewedCount };
}
