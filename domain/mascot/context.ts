import type { ExerciseItemType } from "@/domain/exercises";
import type { DailyGoalXp, SessionKind, Skill } from "@/domain/progress";
import type { Rank } from "@/domain/rewards";

export type PathContext = {
  kind: "path";
  /** The highest open chapter. */
  chapterId: number;
  chapterStatus: "regular" | "boss" | "unwritten" | "courseComplete";
  /** The local hour, 0 to 23. */
  hour: number;
  todayXp: number;
  /** 0 once today's goal is met. */
  remainingXp: number;
  streakDays: number;
  wasFreezeUsedYesterday: boolean;
  /** Null before the first finished session. */
  daysSinceLastSession: number | null;
  /** 0 once the review target for today is met. */
  dueCount: number;
  unreadTextChapterId: number | null;
};

export type ChapterContext = {
  kind: "chapter";
  chapterId: number;
  isBoss: boolean;
  isGrammarSeen: boolean;
  isMastered: boolean;
  /** The 1-based number of the weakest set; unused in a boss chapter. */
  nextSetNumber: number;
};

export type AnswerContext = {
  kind: "answer";
  /** `nearMiss` is the right word in a wrong form; `revealed` is "Show answer". */
  result: "correct" | "correctWithHint" | "nearMiss" | "incorrect" | "revealed";
  /** Consecutive correct answers, including this one. */
  runLength: number;
  /** In a boss battle: the counts so far, including this answer. */
  boss?: { correctCount: number; answeredCount: number };
};

/** Each optional field describes a change that this session caused. */
export type SummaryContext = {
  kind: "summary";
  sessionKind: SessionKind;
  correctCount: number;
  totalCount: number;
  isPerfect: boolean;
  /** The skill with the most mistakes. */
  weakestSkill?: Skill;
  newRank?: Rank;
  /** The streak length, if this session met the daily goal. */
  newStreakDays?: number;
  hasMasteredChapter?: boolean;
  hasCompletedCourse?: boolean;
  isFlashRecord?: boolean;
};

/** What the mascot needs to know about the screen and the learner. */
export type MascotContext =
  | PathContext
  | ChapterContext
  | AnswerContext
  | SummaryContext
  | {
      kind:
        | "greeting"
        | "newWord"
        | "bossIntro"
        | "flashIntro"
        | "readingIntro"
        | "readingQuestions";
    }
  | { kind: "goalChoice"; dailyGoalXp: DailyGoalXp }
  /** `name` is null until the input is valid. */
  | { kind: "nameChoice"; name: string | null }
  | { kind: "itemTypeIntro"; itemType: ExerciseItemType }
  /** `emphasizedSkill` is null while the adaptive mix is even. */
  | { kind: "review"; dueCount: number; emphasizedSkill: "vocab" | "form" | null };
