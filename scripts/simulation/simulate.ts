import { type ExerciseSkill, SKILLS } from "@/domain/exercises";
import { course } from "@/services/course";

import { printTarget } from "../printTarget";
import { getMedian } from "../statistics";
import { AVERAGE, FLAWLESS, TESTS_ONLY, WEAK_IN_FORMS, WEAK_IN_VOCAB } from "./profiles";
import {
  type CourseRun,
  listPlayableChapters,
  PLACEMENT_TEST_COUNT,
  runCourse,
  runPlacement,
} from "./runs";

const MAX_MEDIAN_SESSION_COUNT = 14;
const WEAK_SKILL_SHARE = 0.6;
const MIN_ADAPTED_SESSION_SHARE = 0.9;
const MEDIAN_REVIEW_LIMIT = 50;
const MAX_MEDIAN_BACKLOG_COUNT = 150;

function getShare<Value>(values: readonly Value[], expected: Value): number {
  return values.filter((value) => value === expected).length / values.length;
}

function formatSpread(values: readonly number[]): string {
  return `median ${getMedian(values)}, maximum ${Math.max(...values)}`;
}

function formatSkillShares(getSkillShare: (skill: ExerciseSkill) => number): string {
  return SKILLS.map((skill) => `${skill} ${Math.round(100 * getSkillShare(skill))}%`).join(", ");
}

function printRun(run: CourseRun): void {
  const skills = run.sessionSkills.flat();
  console.log(`${run.profile.name}
  accuracy              ${formatSkillShares((skill) => run.profile.accuracy[skill])}
  sessions per chapter  ${formatSpread(run.sessionCounts)}
  attempts per boss     ${formatSpread(run.bossAttemptCounts)}
  reviews per day       ${formatSpread(run.reviewCounts)}, over ${run.reviewCounts.length} days
  cards due per day     ${formatSpread(run.dueCounts)}
  mix                   ${formatSkillShares((skill) => getShare(skills, skill))}
`);
}

function printMixTarget({ profile, sessionSkills }: CourseRun, weakSkill: ExerciseSkill): void {
  const skillShares = sessionSkills.map((skills) => getShare(skills, weakSkill));
  const adaptedShare = getShare(skillShares, WEAK_SKILL_SHARE);
  printTarget(
    adaptedShare >= MIN_ADAPTED_SESSION_SHARE,
    `${profile.name}: the mix is at ${100 * WEAK_SKILL_SHARE}% in ${(100 * adaptedShare).toFixed(1)}% of lessons (at least ${100 * MIN_ADAPTED_SESSION_SHARE}%)`
  );
}

console.log(`Chapters 1 to ${listPlayableChapters(course).length}\n`);
const runs = [FLAWLESS, AVERAGE, WEAK_IN_FORMS, WEAK_IN_VOCAB, TESTS_ONLY].map((profile) => {
  const run = runCourse(course, profile);
  printRun(run);
  return run;
});
const [, averageRun, weakFormRun, weakVocabRun] = runs;

const stuckMessages = runs
  .filter(({ stuckChapterId }) => stuckChapterId !== null)
  .map(({ profile, stuckChapterId }) => `${profile.name}: stuck in chapter ${stuckChapterId}`);
printTarget(stuckMessages.length === 0, stuckMessages.join("; ") || "nobody gets stuck");

const medianSessionCount = getMedian(averageRun.sessionCounts);
printTarget(
  medianSessionCount <= MAX_MEDIAN_SESSION_COUNT,
  `${AVERAGE.name}: a median of ${medianSessionCount} sessions per chapter (at most ${MAX_MEDIAN_SESSION_COUNT})`
);

const medianBacklogCount = getMedian(
  averageRun.dueCounts.map((dueCount, dayIndex) => dueCount - averageRun.reviewCounts[dayIndex])
);
printTarget(
  medianBacklogCount <= MAX_MEDIAN_BACKLOG_COUNT,
  `${AVERAGE.name}: the suggested reviews leave a median of ${medianBacklogCount} cards for the next day (at most ${MAX_MEDIAN_BACKLOG_COUNT})`
);

printMixTarget(weakFormRun, "form");
printMixTarget(weakVocabRun, "vocab");

const medianReviewCount = getMedian(runPlacement(course, TESTS_ONLY));
printTarget(
  medianReviewCount < MEDIAN_REVIEW_LIMIT,
  `${PLACEMENT_TEST_COUNT} chapter tests in two days: a median of ${medianReviewCount} reviews a day in the next month (under ${MEDIAN_REVIEW_LIMIT})`
);
