import { summarizeProgress } from "..";
import {
  buildCard,
  buildChapterProgress,
  buildCourse,
  buildLog,
  buildProgress,
  parseTime,
} from "./builders";

const now = parseTime("2027-03-01 10:00");
const course = buildCourse();

test("reports the chapter, the XP and the latest answer or session", () => {
  const progress = buildProgress({
    chapters: [buildChapterProgress({ chapterId: 2, mastered: true })],
    logs: [buildLog("2027-02-27 10:00"), buildLog("2027-03-01 09:00")],
    cards: [buildCard({ updatedAt: now })],
  });

  expect(summarizeProgress(progress, course)).toEqual({
    highestOpenChapterId: 3,
    totalXp: 20,
    lastActiveAt: now,
  });
});

test("has no lastActiveAt for a new learner", () => {
  expect(summarizeProgress(buildProgress(), course).lastActiveAt).toBeNull();
});
