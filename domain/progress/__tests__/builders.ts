import { createEmptyProgress, mergeChanges } from "..";
import type {
  ChapterOutline,
  ChapterProgress,
  FreezePurchase,
  ProgressChanges,
  ReviewCard,
  SessionLog,
} from "..";

/** Parses `yyyy-MM-dd HH:mm` in the time zone of the test run, Europe/Berlin. */
export function parseTime(localTime: string) {
  return new Date(localTime.replace(" ", "T")).getTime();
}

export function buildProgress(changes: Partial<ProgressChanges> = {}) {
  return mergeChanges(createEmptyProgress("en"), changes);
}

export function buildCard(overrides: Partial<ReviewCard> = {}): ReviewCard {
  return {
    id: "amare",
    targetId: "amare",
    skill: "vocab",
    chapterId: 1,
    easiness: 2.5,
    intervalDays: 0,
    repetitions: 0,
    lapses: 0,
    dueAt: 0,
    lastAdvancedDate: null,
    lastLapsedDate: null,
    missedWordId: null,
    updatedAt: 100,
    writeId: "a",
    ...overrides,
  };
}

export function buildCards(count: number, overrides: Partial<ReviewCard> = {}, idPrefix = "card") {
  return Array.from({ length: count }, (_, index) =>
    buildCard({ id: `${idPrefix}${index}`, ...overrides })
  );
}

export function buildChapterProgress(overrides: Partial<ChapterProgress> = {}): ChapterProgress {
  return {
    chapterId: 1,
    targetScores: {},
    testPassed: false,
    bossPassed: false,
    grammarSeen: false,
    mastered: false,
    updatedAt: 100,
    ...overrides,
  };
}

/** Builds a lesson of 10 XP under a daily goal of 10 XP. */
export function buildLog(localTime: string, overrides: Partial<SessionLog> = {}): SessionLog {
  return {
    id: localTime,
    kind: "lesson",
    chapterId: 1,
    correct: 8,
    total: 10,
    xp: 10,
    startedAt: parseTime(localTime) - 60_000,
    completedAt: parseTime(localTime),
    localDate: localTime.slice(0, 10),
    dailyGoalXp: 10,
    isPerfect: false,
    ...overrides,
  };
}

export function buildPurchase(localTime: string): FreezePurchase {
  return { id: localTime, purchasedAt: parseTime(localTime), localDate: localTime.slice(0, 10) };
}

export function buildSet(...wordIds: string[]) {
  return { wordIds, formItemIds: [], sentenceIds: [] };
}

/** Builds 104 chapters. Each one that is not a boss has the targets `word`, `form` and `sentence`. */
export function buildCourse(): ChapterOutline[] {
  return Array.from({ length: 104 }, (_, index) => {
    const isBoss = (index + 1) % 8 === 0;
    const set = { wordIds: ["word"], formItemIds: ["form"], sentenceIds: ["sentence"] };
    return { id: index + 1, isBoss, sets: isBoss ? [] : [set] };
  });
}
