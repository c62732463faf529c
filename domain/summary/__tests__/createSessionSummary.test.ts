import { createChanges } from "@/domain/progress";
import {
  buildChapterProgress,
  buildLog,
  buildProgress,
} from "@/domain/progress/__tests__/builders";
import { course } from "@/services/course";

import { createSessionSummary } from "..";

const COMPLETED_AT = "2027-03-02 10:00";

function summarizeSession({ earlierLogs = [], log = {}, chapters = [], answeredItems = [] }) {
  const progress = buildProgress({ logs: earlierLogs });
  const changes = createChanges({ logs: [buildLog(COMPLETED_AT, log)], chapters });
  return createSessionSummary(course, {
    initialProgress: progress,
    progress,
    changes,
    answeredItems,
  });
}

test.each([
  [490, "tiro"],
  [500, undefined],
])("10 XP after %i XP gives the new rank %s", (xp, expected) => {
  const earlierLogs = [buildLog("2027-03-01 10:00", { xp })];

  expect(summarizeSession({ earlierLogs }).newRank).toBe(expected);
});

test.each([
  ["2027-03-01 09:00", 2],
  ["2027-03-02 09:00", undefined],
])("after a goal met at %s, newStreakDays is %s", (localTime, expected) => {
  expect(summarizeSession({ earlierLogs: [buildLog(localTime)] }).newStreakDays).toBe(expected);
});

test("a flash score that equals the best is no record", () => {
  const log = { kind: "flash", chapterId: null, correct: 12 };
  const earlierLogs = [buildLog("2027-03-01 10:00", log)];

  expect(summarizeSession({ earlierLogs, log }).isFlashRecord).toBe(false);
});

test("a reading has no mastery", () => {
  expect(summarizeSession({ log: { kind: "reading", chapterId: 9 } }).mastery).toBeUndefined();
});

test.each([
  [96, false],
  [104, true],
])("passing boss %i sets hasCompletedCourse to %s", (chapterId, expected) => {
  const chapters = [buildChapterProgress({ chapterId, bossPassed: true })];

  expect(summarizeSession({ log: { kind: "boss", chapterId }, chapters }).hasCompletedCourse).toBe(
    expected
  );
});

test("the weakest skill has the most mistakes", () => {
  const answeredItems = ["vocab", "form", "form"].map((skill) => ({
    item: { skill },
    isCorrect: false,
  }));

  expect(summarizeSession({ answeredItems }).weakestSkill).toBe("form");
});
