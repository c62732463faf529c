import { randomUUID } from "node:crypto";

/** A Wednesday. */
export const NOW = Date.parse("2027-03-10T12:00:00Z");
export const MINUTE = 60_000;
export const DAY = 24 * 60 * MINUTE;
export const WEEK = 7 * DAY;

export const createSetting = (key: string, value: unknown, updatedAt = NOW - MINUTE) => ({
  key,
  value,
  updatedAt,
  writeId: "a",
});

export const createCard = (fields = {}) => ({
  id: "word:amīcus",
  targetId: "amīcus",
  skill: "vocab",
  chapterId: 1,
  easiness: 2.36,
  intervalDays: 1,
  repetitions: 1,
  lapses: 0,
  dueAt: NOW + DAY,
  lastAdvancedDate: "2027-03-10",
  lastLapsedDate: null,
  missedWordId: null,
  updatedAt: NOW - MINUTE,
  writeId: "a",
  ...fields,
});

export const createCards = (length: number) =>
  Array.from({ length }, (_, index) => createCard({ id: `card${index}` }));

export const createChapter = (fields = {}) => ({
  chapterId: 1,
  targetScores: {},
  testPassed: false,
  bossPassed: false,
  grammarSeen: false,
  mastered: false,
  updatedAt: NOW - MINUTE,
  ...fields,
});

export const createLog = (fields = {}) => ({
  id: randomUUID(),
  kind: "lesson",
  chapterId: 1,
  correct: 9,
  total: 10,
  xp: 10,
  startedAt: NOW - MINUTE,
  completedAt: NOW,
  localDate: "2027-03-10",
  dailyGoalXp: 20,
  isPerfect: false,
  ...fields,
});

export const createUpload = (changes = {}, fields = {}) => ({
  syncEpoch: 1,
  cursor: 0,
  changes: { settings: [], cards: [], chapters: [], logs: [], purchases: [], ...changes },
  summary: { rank: "discipulus", streakDays: 0, streakExpiresAt: null },
  ...fields,
});
