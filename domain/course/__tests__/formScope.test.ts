import { getFormChapterId } from "../formScope";
import type { FormRule } from "../types";

const rules: FormRule[] = [
  { chapterId: 37, wordTerms: [], tagTerms: [["future"]] },
  { chapterId: 38, wordTerms: [["verb-3", "verb-4"]], tagTerms: [["future"]] },
  { chapterId: 15, wordTerms: [["ego"]], tagTerms: [] },
];

test("introduces a form with the latest rule that selects it", () => {
  expect(
    getFormChapterId(rules, { id: "audire", chapterId: 11, wordClasses: ["verb-4"] }, ["future"])
  ).toBe(38);
});

test("ignores the rules of other classes", () => {
  expect(
    getFormChapterId(rules, { id: "amare", chapterId: 2, wordClasses: ["verb-1"] }, ["future"])
  ).toBe(37);
});

test("introduces no form before its word", () => {
  expect(
    getFormChapterId(rules, { id: "arare", chapterId: 45, wordClasses: ["verb-1"] }, ["future"])
  ).toBe(45);
});

test("introduces only the early forms with their word", () => {
  const ego = { id: "ego", chapterId: 4, wordClasses: [], earlyFormKeys: ["nominative-singular"] };

  expect(getFormChapterId(rules, ego, ["singular", "nominative"])).toBe(4);
  expect(getFormChapterId(rules, ego, ["singular", "dative"])).toBe(15);
});
