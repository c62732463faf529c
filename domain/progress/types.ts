import type { ExerciseSet, Language } from "@/domain/course";

/** Milliseconds since the Unix epoch. */
export type Timestamp = number;

/** A calendar date in the device's time zone, formatted `yyyy-MM-dd`. */
export type LocalDate = string;

export type Skill = "vocab" | "form" | "syntax" | "reading";

/** The inputs of one mutation. `writeId` is a fresh random id for each mutation. */
export type WriteContext = Readonly<{ now: Timestamp; writeId: string }>;

/** The version of a last-writer-wins record: the newer `updatedAt` wins, then the greater `writeId`. */
export type WriteStamp = Readonly<{ updatedAt: Timestamp; writeId: string }>;

export type DailyGoalXp = 10 | 20 | 30;

/** `traditional` is Nom-Gen-Dat-Acc-Abl, `british` is Nom-Acc-Gen-Dat-Abl. */
export type CaseOrder = "traditional" | "british";

export type SettingValues = Readonly<{
  /** Empty until onboarding is complete. */
  displayName: string;
  dailyGoalXp: DailyGoalXp;
  /** Local time formatted `HH:mm`, or null when reminders are off. */
  reminderTime: string | null;
  sound: boolean;
  language: Language;
  caseOrder: CaseOrder;
  isDiscoverable: boolean;
  /** The exercise item types whose introduction was shown. */
  introducedItemTypes: readonly string[];
}>;

export type SettingKey = keyof SettingValues;

/** A setting that was never edited has `updatedAt` 0 and is neither stored nor synced. */
export type Settings = {
  readonly [Key in SettingKey]: WriteStamp & Readonly<{ key: Key; value: SettingValues[Key] }>;
};

export type SettingRecord = Settings[SettingKey];

/** The fields of a review card that derive from course content. */
export type CardTarget = Readonly<{
  id: string;
  targetId: string;
  skill: Skill;
  /** The chapter that introduces the target. */
  chapterId: number;
}>;

/** A card that was generated rather than answered has `updatedAt` 0. */
export type ReviewCard = CardTarget &
  WriteStamp &
  Readonly<{
    easiness: number;
    intervalDays: number;
    repetitions: number;
    lapses: number;
    /** The start of a local day. */
    dueAt: Timestamp;
    lastAdvancedDate: LocalDate | null;
    lastLapsedDate: LocalDate | null;
    /** On an inflection class card, the word of the last wrong answer, until the card advances. */
    missedWordId: string | null;
  }>;

export type TargetScore = 0 | 1 | 2;

/** Merges by maximum per target score and `updatedAt`, and by OR per flag. */
export type ChapterProgress = Readonly<{
  chapterId: number;
  /** Keyed by target id. An absent target scores 0. */
  targetScores: Readonly<Record<string, TargetScore>>;
  testPassed: boolean;
  bossPassed: boolean;
  grammarSeen: boolean;
  /** Set when the chapter is first mastered, so that a content correction cannot undo mastery. */
  mastered: boolean;
  updatedAt: Timestamp;
}>;

export type ChapterState = "locked" | "open" | "mastered";

export type SessionKind =
  | "lesson"
  | "boss"
  | "review"
  | "flash"
  | "reading"
  | "practice"
  | "chapterTest";

/** An append-only record of a finished session. */
export type SessionLog = Readonly<{
  id: string;
  kind: SessionKind;
  chapterId: number | null;
  correct: number;
  total: number;
  xp: number;
  startedAt: Timestamp;
  completedAt: Timestamp;
  /** The local date at `completedAt`. */
  localDate: LocalDate;
  /** The daily goal at `completedAt`. */
  dailyGoalXp: DailyGoalXp;
  /** Every answer was correct and given without help. */
  isPerfect: boolean;
}>;

/** An append-only record of a streak freeze purchase. */
export type FreezePurchase = Readonly<{
  id: string;
  purchasedAt: Timestamp;
  /** The local date at `purchasedAt`. */
  localDate: LocalDate;
}>;

export type RecentAnswer = Readonly<{ skill: Skill; correct: boolean }>;

/** The record lists that travel between device and server. */
export type SyncedChanges = Readonly<{
  settings: readonly SettingRecord[];
  cards: readonly ReviewCard[];
  chapters: readonly ChapterProgress[];
  logs: readonly SessionLog[];
  purchases: readonly FreezePurchase[];
}>;

/** One mutation. `answers` are appended to `LearnerProgress.recentAnswers` and never synced. */
export type ProgressChanges = SyncedChanges & Readonly<{ answers: readonly RecentAnswer[] }>;

/** Review cards keyed by id. */
export type CardGroup = Readonly<Record<string, ReviewCard>>;

/** Immutable. A merge keeps the identity of every part for which it has no records. */
export type LearnerProgress = Readonly<{
  settings: Settings;
  /** Keyed by the `chapterId` that a card had when first merged. Read through `findCard`. */
  cardsByChapter: Readonly<Record<number, CardGroup>>;
  /** Keyed by chapter id, without untouched chapters. Read through `getChapterProgress`. */
  chapters: Readonly<Record<number, ChapterProgress>>;
  /** Keyed by the `yyyy-MM` of `localDate`. */
  logsByMonth: Readonly<Record<string, readonly SessionLog[]>>;
  purchases: readonly FreezePurchase[];
  /** The last 50 answers on this device, oldest first. */
  recentAnswers: readonly RecentAnswer[];
}>;

/** The part of an exercise set that mastery depends on. */
export type SetOutline = Pick<ExerciseSet, "wordIds" | "formItemIds" | "sentenceIds">;

/** The part of a course index entry that mastery and unlocking depend on. */
export type ChapterOutline = Readonly<{ id: number; isBoss: boolean; sets: readonly SetOutline[] }>;
