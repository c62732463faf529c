import type { PathContext } from "./context";
import type { MascotAction, MascotAdvice } from "./situations";

/** Before this hour an unmet goal is normal and must not hide all other advice. */
const STREAK_WARNING_HOUR = 17;
const MIN_ABSENCE_DAYS = 3;

function selectXpAction({ chapterId, chapterStatus, dueCount }: PathContext): MascotAction {
  if (dueCount > 0) {
    return { type: "startReview" };
  }
  const isPlayable = chapterStatus === "regular" || chapterStatus === "boss";
  return isPlayable ? { type: "openChapter", chapterId } : { type: "startFlash" };
}

export function selectPathAdvice(context: PathContext): MascotAdvice {
  const { chapterStatus, remainingXp, streakDays, daysSinceLastSession, dueCount } = context;
  const action = selectXpAction(context);
  const isStreakAtRisk = streakDays > 0 && remainingXp > 0;
  const streakAdvice: MascotAdvice = {
    situation: "streakAtRisk",
    values: { xp: remainingXp, days: streakDays + 1 },
    action,
  };

  if (isStreakAtRisk && context.hour >= STREAK_WARNING_HOUR) {
    return streakAdvice;
  }
  if (context.wasFreezeUsedYesterday && context.todayXp === 0) {
    return { situation: "freezeUsed", action };
  }
  if ((daysSinceLastSession ?? 0) >= MIN_ABSENCE_DAYS) {
    return { situation: "welcomeBack", action };
  }
  if ((daysSinceLastSession ?? 0) > 1 && streakDays === 0) {
    return { situation: "dayMissed", values: { xp: remainingXp }, action };
  }
  if (dueCount > 0) {
    return { situation: "reviewsDue", values: { count: dueCount }, action };
  }
  if (chapterStatus === "boss") {
    return { situation: "bossAhead", action };
  }
  if (chapterStatus === "courseComplete") {
    return { situation: "courseComplete" };
  }
  if (context.unreadTextChapterId !== null) {
    const chapterId = context.unreadTextChapterId;
    return {
      situation: "textUnread",
      values: { chapterId },
      action: { type: "readText", chapterId },
    };
  }
  if (chapterStatus === "unwritten") {
    return { situation: "chapterUnwritten", action };
  }
  if (context.chapterId === 1 && daysSinceLastSession === null) {
    return { situation: "firstChapter", action };
  }
  if (isStreakAtRisk && context.todayXp === 0) {
    return streakAdvice;
  }
  if (remainingXp > 0) {
    return { situation: "goalRemaining", values: { xp: remainingXp }, action };
  }
  return { situation: "goalMet" };
}
