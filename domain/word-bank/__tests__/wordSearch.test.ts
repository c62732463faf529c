import { course } from "@/services/course";

import { createWordSearch } from "../wordSearch";

function createSearch(chapterId = 104, language = "de") {
  return createWordSearch(course.getReachedWords(chapterId), course.getStemIndex(), language);
}

function findLemmas(query, chapterId, language) {
  return createSearch(chapterId, language)
    .findMatches(query)
    .map((word) => word.lemma);
}

test.each([
  ["amare", "amāre"],
  [" AMĀRE ", "amāre"],
  ["ama\u0304re", "amāre"],
  ["amāvit.", "amāre"],
  ["tuli", "ferre"],
  ["jam", "iam"],
  ["uenire", "venīre"],
  ["lieben", "amāre"],
  ["der Freund", "amīcus"],
  ["maedchen", "puella"],
  ["GROSS", "magnus"],
])("the first match for %j is %s", (query, expected) => {
  expect(findLemmas(query)[0]).toBe(expected);
});

test("finds both words that differ only in a macron", () => {
  expect(new Set(findLemmas("os").slice(0, 2))).toEqual(new Set(["os", "ōs"]));
});

test("does not find a form of an unreached word", () => {
  expect(findLemmas("tuli", 30)).not.toContain("ferre");
});

test("ignores the English infinitive marker", () => {
  expect(findLemmas("to see", 104, "en")[0]).toBe("vidēre");
});

test("an empty query lists every word in course order", () => {
  expect(createSearch(3).findMatches("")).toEqual(course.getReachedWords(3));
});

test("finds a word despite a typo", () => {
  expect(createSearch().findSimilar("apropinquare")[0].lemma).toBe("appropinquāre");
});

test.each([
  ["warten auf", "de", "exspectāre"],
  ["warten (auf)", "de", "exspectāre"],
  ["take care of", "en", "cūrāre"],
  ["soldier's pay", "en", "stīpendium"],
  ["soldier’s pay", "en", "stīpendium"],
])("ignores brackets and the kind of apostrophe in %j", (query, language, expected) => {
  expect(findLemmas(query, 104, language)).toContain(expected);
});
