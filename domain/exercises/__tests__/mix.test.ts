import { getAdaptiveMix } from "..";
import { createRecentAnswers } from "./sessionHelpers";

function getMix(vocab, form) {
  return getAdaptiveMix({
    recentAnswers: [
      ...createRecentAnswers("vocab", ...vocab),
      ...createRecentAnswers("form", ...form),
    ],
  });
}

test.each([
  [[19, 20], [16, 20], "weakForm"],
  [[16, 20], [19, 20], "weakVocab"],
  [[7, 7], [6, 7], "balanced"],
  [[20, 20], [0, 4], "insufficientData"],
  [[5, 5], [4, 5], "weakForm"],
])("vocabulary %j and forms %j (correct, answered) give %s", (vocab, form, expected) => {
  expect(getMix(vocab, form).reason).toBe(expected);
});

test("reports the rounded accuracy of each skill that has answers", () => {
  expect(getMix([2, 3], [1, 2]).accuracyPct).toEqual({ vocab: 67, form: 50, syntax: null });
});
