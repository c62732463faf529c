import type { LearnerOptions } from "./createLearner";
import type { AccountOptions } from "./seedAccount";

export type Scenario = {
  learner?: LearnerOptions;
  /** Replaces the server with a `FakeServer`. Requires `learner`. */
  account?: AccountOptions;
  storageFailure?: "read" | "write";
};

const ACTIVE_LEARNER = { chapterId: 3, streakDays: 12, todayXp: 110 };

export const SCENARIOS: Record<string, Scenario | undefined> = {
  new: {},
  "first-chapter": { learner: { chapterId: 1 } },
  "mid-chapter": {
    learner: { chapterId: 6, masteryPct: 56, streakDays: 12, todayXp: 10, earlierXp: 600 },
  },
  "before-boss": { learner: { chapterId: 8, streakDays: 9, earlierXp: 700 } },
  "reviews-due": {
    learner: { chapterId: 7, masteryPct: 20, streakDays: 4, dueCardCount: 23, weakSkill: "form" },
  },
  "review-backlog": {
    learner: { chapterId: 30, dueCardCount: 400, earlierXp: 3200, weakSkill: "vocab" },
  },
  "streak-at-risk": { learner: { chapterId: 3, masteryPct: 30, streakDays: 5 } },
  "class-test": {
    learner: { chapterId: 15, masteryPct: 12, streakDays: 21, todayXp: 20, earlierXp: 1700 },
  },
  "late-course": {
    learner: { chapterId: 71, masteryPct: 40, streakDays: 140, dueCardCount: 35, earlierXp: 7000 },
  },
  "last-boss": { learner: { chapterId: 104, streakDays: 400, dueCardCount: 12, earlierXp: 12000 } },
  "signed-in": { learner: ACTIVE_LEARNER, account: {} },
  "signed-in-alone": { learner: ACTIVE_LEARNER, account: { isAlone: true } },
  "signed-out": { learner: ACTIVE_LEARNER, account: { isSignedOut: true } },
  "signed-out-offline": {
    learner: ACTIVE_LEARNER,
    account: { isSignedOut: true, failureMode: "offline" },
  },
  "new-week": { learner: { chapterId: 3 }, account: {} },
  offline: { learner: ACTIVE_LEARNER, account: { isCached: true, failureMode: "offline" } },
  "server-error": { learner: ACTIVE_LEARNER, account: { failureMode: "serverError" } },
  "session-expired": { learner: ACTIVE_LEARNER, account: { failureMode: "unauthorized" } },
  "read-failure": { storageFailure: "read" },
  "write-failure": { learner: { chapterId: 2 }, storageFailure: "write" },
};
