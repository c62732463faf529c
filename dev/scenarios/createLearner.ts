import { addDays } from "date-fns";

import type { ChapterSummary, Course, Language } from "@/domain/course";
import { listChapterCardTargets } from "@/domain/exercises/chapterCards";
import {
  type ChapterProgress,
  createEmptyProgress,
  getDayStart,
  type LearnerProgress,
  listTargetIds,
  mergeChanges,
  type RecentAnswer,
  type ReviewCard,
  type SessionLog,
  type TargetScore,
  updateSettings,
} from "@/domain/progress";
import { createSessionLog } from "@/domain/rewards";
import { createReviewCard } from "@/domain/scheduling";

export type LearnerOptions = {
  /** The highest open chapter. Every earlier one is mastered. */
  chapterId: number;
  /** The mastery of the open chapter, rounded down to whole points. */
  masteryPct?: number;
  language?: Language;
  /** Days with the goal met, ending yesterday. */
  streakDays?: number;
  todayXp?: number;
  /** XP earned before the streak began. */
  earlierXp?: number;
  dueCardCount?: number;
  weakSkill?: "vocab" | "form";
};

const DAILY_GOAL_XP = 20;
const LESSON_XP = 10;
const LESSONS_PER_DAY = DAILY_GOAL_XP / LESSON_XP;
const EARLIER_LESSONS_PER_DAY = 6;
/** A prime stride spreads the due cards over chapters and skills. */
const CARD_STRIDE = 7919;

export function createLearner(
  course: Course,
  options: LearnerOptions,
  now: number
): LearnerProgress {
  const { chapterId, masteryPct = 0, language = "en" } = options;
  const emptyProgress = createEmptyProgress(language);
  const settings = { displayName: "Flavia", dailyGoalXp: DAILY_GOAL_XP, language } as const;
  const progress = mergeChanges(
    emptyProgress,
    updateSettings(emptyProgress, settings, { now, writeId: "seed" })
  );
  const masteredChapters = course.chapters.slice(0, chapterId - 1);

  return mergeChanges(progress, {
    chapters: [
      ...masteredChapters.map((chapter) => createChapterProgress(chapter, 100, now)),
      ...(masteryPct > 0
        ? [createChapterProgress(course.getChapter(chapterId), masteryPct, now)]
        : []),
    ],
    cards: createCards(course, masteredChapters, options.dueCardCount ?? 0, now),
    logs: createLogs(progress, options, now),
    answers: chapterId > 1 ? createRecentAnswers(options.weakSkill) : [],
  });
}

/** Gives the points of `masteryPct` to the first targets. */
function createChapterProgress(
  chapter: ChapterSummary,
  masteryPct: number,
  now: number
): ChapterProgress {
  const targetIds = chapter.sets.flatMap(listTargetIds);
  const pointCount = Math.floor((targetIds.length * 2 * masteryPct) / 100);
  const scores = targetIds.map(
    (id, index) => [id, Math.max(0, Math.min(2, pointCount - 2 * index)) as TargetScore] as const
  );

  return {
    chapterId: chapter.id,
    targetScores: Object.fromEntries(scores.filter(([, score]) => score > 0)),
    testPassed: false,
    bossPassed: chapter.isBoss && masteryPct === 100,
    grammarSeen: true,
    mastered: masteryPct === 100,
    updatedAt: now,
  };
}

/** Every card has two repetitions, an interval of 6 days and an easiness of 2.5. */
function createCards(
  course: Course,
  chapters: ChapterSummary[],
  dueCount: number,
  now: number
): ReviewCard[] {
  const targets = chapters
    .filter((chapter) => chapter.isComplete)
    .flatMap((chapter) => listChapterCardTargets(course, chapter));
  const uniqueTargets = [...new Map(targets.map((target) => [target.id, target])).values()];

  return uniqueTargets.map((target, index) => {
    const position = (index * CARD_STRIDE) % uniqueTargets.length;
    // The quadratic residue spreads the other cards unevenly over the next six days.
    const dueInDays = position < dueCount ? 0 : 1 + (((position * position) % 37) % 6);
    return {
      ...createReviewCard(target, now),
      repetitions: 2,
      intervalDays: 6,
      dueAt: getDayStart(now, dueInDays),
      updatedAt: now,
      writeId: "seed",
    };
  });
}

function createLogs(progress: LearnerProgress, options: LearnerOptions, now: number): SessionLog[] {
  const { chapterId, streakDays = 0, todayXp = 0, earlierXp = 0 } = options;
  const agesInDays = [
    ...Array.from({ length: todayXp / LESSON_XP }, () => 0),
    ...Array.from(
      { length: streakDays * LESSONS_PER_DAY },
      (_, index) => 1 + Math.floor(index / LESSONS_PER_DAY)
    ),
    // Every second day, so that the earlier lessons form no streak.
    ...Array.from(
      { length: earlierXp / LESSON_XP },
      (_, index) => streakDays + 2 + 2 * Math.floor(index / EARLIER_LESSONS_PER_DAY)
    ),
  ];

  return agesInDays.reverse().map((ageInDays, index) => {
    const startedAt = addDays(now, -ageInDays).getTime();
    const result = {
      id: `seed-${index}`,
      kind: "lesson",
      chapterId,
      correct: 9,
      total: 10,
      usedHelp: false,
      startedAt,
    } as const;
    return createSessionLog(progress, result, startedAt);
  });
}

function createRecentAnswers(weakSkill: LearnerOptions["weakSkill"]): RecentAnswer[] {
  return Array.from({ length: 50 }, (_, index) => {
    const skill = index % 2 === 0 ? "vocab" : "form";
    return { skill, correct: index % (skill === weakSkill ? 3 : 13) !== 0 };
  });
}
