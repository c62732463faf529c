import { course } from "@/services/course";

import { getGloss } from "..";

test("prefers the text's own gloss to a later word with the same id", () => {
  const entry = { lemma: "contrā", citation: "contrā", meanings: { en: ["on the other hand"] } };
  const glossedCourse = { ...course, getChapterBody: () => ({ glossary: { contra: entry } }) };

  expect(getGloss(glossedCourse, 8, { wordId: "contra", analyses: [[]] }).meanings.en).toEqual([
    "on the other hand",
  ]);
});

test("joins analyses that differ only in gender", () => {
  const analyses = [
    ["genitive", "singular", "masculine"],
    ["nominative", "plural", "masculine"],
    ["genitive", "singular", "neuter"],
  ];

  expect(getGloss(course, 104, { wordId: "bonus", analyses }).analyses).toEqual([
    { tags: ["genitive", "singular"], genders: ["masculine", "neuter"] },
    { tags: ["nominative", "plural"], genders: ["masculine"] },
  ]);
});

test("omits the voice of a deponent", () => {
  const token = { wordId: "sequi", analyses: [["present", "infinitive", "passive"]] };

  expect(getGloss(course, 104, token).analyses[0].tags).toEqual(["present", "infinitive"]);
});

test("has no analysis of an uninflected word", () => {
  expect(getGloss(course, 104, { wordId: "et", analyses: [[]] }).analyses).toEqual([]);
});
