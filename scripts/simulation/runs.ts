import type { ChapterSummary, Course } from "@/domain/course";
import type { ExerciseSkill } from "@/domain/exercises";
import { isChapterMastered } from "@/domain/progress";
import { countDueCards, getReviewTarget } from "@/domain/scheduling";

import type { LearnerProfile } from "./profiles";
import { SimulatedLearner } from "./simulatedLearner";

export type CourseRun = {
  profile: LearnerProfile;
  /** The first chapter that was not mastered within `MAX_SESSIONS_PER_CHAPTER`. */
  stuckChapterId: number | null;
  /** Per chapter that is not a boss. */
  sessionCounts: number[];
  bossAttemptCounts: number[];
  /** Per day: the cards due in the morning, and the items reviewed. */
  dueCounts: number[];
  reviewCounts: number[];
  /** Per lesson or chapter test: the skill of each item. */
  sessionSkills: ExerciseSkill[][];
};

export const PLACEMENT_TEST_COUNT = 35;

const STARTED_AT = new Date(2027, 0, 4, 8).getTime();
const SESSIONS_PER_DAY = 3;
const MAX_SESSIONS_PER_CHAPTER = 60;
const FOLLOW_UP_DAY_COUNT = 30;

/** Returns the chapters before the first incomplete one. */
export function listPlayableChapters({ chapters }: Course): ChapterSummary[] {
  const incompleteIndex = chapters.findIndex(({ isComplete }) => !isComplete);
  return incompleteIndex === -1 ? chapters : chapters.slice(0, incompleteIndex);
}

function createLearner(course: Course, { seed, accuracy }: LearnerProfile): SimulatedLearner {
  return new SimulatedLearner(course, { seed, accuracy, startedAt: STARTED_AT });
}

/** Each day the learner reviews as much as the app suggests and plays three chapter sessions. */
export function runCourse(course: Course, profile: LearnerProfile): CourseRun {
  const learner = createLearner(course, profile);
  const run: CourseRun = {
    profile,
    stuckChapterId: null,
    sessionCounts: [],
    bossAttemptCounts: [],
    dueCounts: [],
    reviewCounts: [],
    sessionSkills: [],
  };
  let totalSessionCount = 0;
  for (const chapter of listPlayableChapters(course)) {
    let sessionCount = 0;
    while (!isChapterMastered(learner.progress, chapter)) {
      if (sessionCount === MAX_SESSIONS_PER_CHAPTER) {
        return { ...run, stuckChapterId: chapter.id };
      }
      const { items } = learner.studyOpenChapter(profile.method);
      if (!chapter.isBoss) {
        run.sessionSkills.push(items.map(({ skill }) => skill));
      }
      sessionCount += 1;
      totalSessionCount += 1;
      if (totalSessionCount % SESSIONS_PER_DAY === 0) {
        learner.startNextDay();
        const { progress, now } = learner;
        run.dueCounts.push(countDueCards(progress, now));
        run.reviewCounts.push(learner.reviewDueCards(getReviewTarget(progress, now)?.targetCount));
      }
    }
    (chapter.isBoss ? run.bossAttemptCounts : run.sessionCounts).push(sessionCount);
  }
  return run;
}

/**
 * Passes `PLACEMENT_TEST_COUNT` chapter tests, and the bosses between them, in two days. Returns
 * the items per day of the next month, in which the learner reviews everything that is due.
 */
export function runPlacement(course: Course, profile: LearnerProfile): number[] {
  const learner = createLearner(course, profile);
  const chapters = listPlayableChapters(course)
    .filter(({ isBoss }) => !isBoss)
    .slice(0, PLACEMENT_TEST_COUNT);
  chapters.forEach((chapter, index) => {
    if (index === Math.ceil(chapters.length / 2)) {
      learner.startNextDay();
    }
    while (!isChapterMastered(learner.progress, chapter)) {
      learner.studyOpenChapter("chapterTest");
    }
  });
  return Array.from({ length: FOLLOW_UP_DAY_COUNT }, () => {
    learner.startNextDay();
    return learner.reviewDueCards();
  });
}
