import {
  buildCards,
  buildLog,
  buildProgress,
  parseTime,
} from "@/domain/progress/__tests__/builders";
import { getRewards } from "@/domain/rewards";
import { course } from "@/services/course";

import { createPathContext } from "../pathContext";

const now = parseTime("2027-10-29 15:00");

test.each([
  [140, 400],
  [150, 0],
])("after %i of 150 suggested reviews, dueCount is %i", (total, expected) => {
  const logs = [buildLog("2027-10-29 10:00", { kind: "review", total })];
  const progress = buildProgress({ cards: buildCards(400), logs });
  const state = { progress, rewards: getRewards(progress, now), highestOpenChapterId: 1 };

  expect(createPathContext(state, course.chapters, now).dueCount).toBe(expected);
});
