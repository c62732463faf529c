import { parseTags } from "@/domain/latin";
import { course } from "@/services/course";

import { listDisplayTags } from "../displayTags";
import { createFormItem } from "../items/formItems";
import { createFormPrefixHint, createWordPrefixHint } from "../items/hints";
import { createItemContext } from "../items/itemContext";
import { createWordChoiceItem } from "../items/wordItems";
import { createFixtureContext, createFixtureFormItem, fixtureCourse } from "./fixtureCourse";
import { createContext, createProgressAt, SEEDS } from "./sessionHelpers";

function listOfferedChoices(wordId, type) {
  const word = fixtureCourse.getWord(wordId);
  const choices = SEEDS.flatMap(
    (seed) => createWordChoiceItem(createFixtureContext({ seed }), word, type).choices
  );
  return [...new Set(choices)].sort();
}

test("et is offered with other conjunctions, but never with atque", () => {
  expect(listOfferedChoices("et", "chooseLatin")).toEqual(["aut", "cum", "et", "sed"]);
});

test("listening never opposes pārēre and parere", () => {
  expect(listOfferedChoices("parere-obey", "listen")).not.toContain("give birth");
});

test("rosae appears once among the choices for the genitive singular", () => {
  for (const seed of SEEDS) {
    const { choices } = createFixtureFormItem("rosa", "genitive singular", {
      mode: "recognition",
      seed,
    });

    expect(choices.filter((choice) => choice === "rosae")).toEqual(["rosae"]);
  }
});

test("a deponent is never asked for its passive", () => {
  const item = createFixtureFormItem("oriri", "perfect indicative passive third singular");

  expect(item.displayTags).toEqual(["perfect", "indicative", "third", "singular"]);
});

test.each([
  [1, "present indicative active third plural", "third plural"],
  [5, "present indicative active second singular", "indicative second singular"],
  [20, "present indicative active third plural", "present third plural"],
  [65, "present indicative active third plural", "present indicative active third plural"],
  [65, "present imperative active second plural", "imperative second plural"],
])("chapter %i shows %j as %j", (chapterId, tags, expected) => {
  const displayTags = listDisplayTags(course, course.getWord("amare"), parseTags(tags), chapterId);

  expect(displayTags.join(" ")).toBe(expected);
});

test("an agreement item leaves case, number and gender to its noun and its hint", () => {
  const agreesWith = { wordId: "rosa", form: "rosam" };

  expect(
    createFixtureFormItem("magnus", "accusative singular feminine", { agreesWith })
  ).toMatchObject({
    displayTags: [],
    task: { kind: "agreement", nounForm: "rosam", nounMeaning: "rose" },
    hint: { kind: "wordAnalysis", text: "rosam", tags: ["accusative", "singular", "feminine"] },
  });
});

test.each([
  ["rex", "form:noun-3:ablative-plural"],
  ["rosa", "form:noun-1:ablative-plural"],
  ["dea", "form:irregular-dea:ablative-plural"],
])("the ablative plural of %s has the card %s", (wordId, expected) => {
  expect(createFixtureFormItem(wordId, "ablative plural").card.id).toBe(expected);
});

test.each([
  ["puella", "pue", 6],
  ["et", "e", 2],
  ["ā", "", 1],
  ["-que", "q", 3],
])("the hint for %j reveals %j", (solution, prefix, letterCount) => {
  expect(createWordPrefixHint(solution, () => false)).toEqual({
    kind: "initialLetters",
    prefix,
    letterCount,
  });
});

test("a hint stops before a prefix that is itself an answer", () => {
  expect(createWordPrefixHint("etiam", (text) => text === "et").prefix).toBe("e");
});

test.each([
  ["cucurrī", "currere", "cuc"],
  ["possunt", "posse", "possu"],
  ["ēgī", "agere", "ē"],
])("the hint for the form %j of %j reveals %j", (solution, lemma, prefix) => {
  expect(createFormPrefixHint(solution, lemma, () => false).prefix).toBe(prefix);
});

test.each([
  ["amare", "modelForm"],
  ["agere", "initialLetters"],
])("the hint for the perfect of %s is %s", (wordId, expected) => {
  expect(createFixtureFormItem(wordId, "perfect indicative active third plural").hint.kind).toBe(
    expected
  );
});

function createCourseFormItem(wordId, tags) {
  const context = createItemContext(createContext(createProgressAt(61)));
  return createFormItem(context, { chapterId: 61, wordId, tags: parseTags(tags) }, "production");
}

test("a superlative in -issimus is no model for facillimus", () => {
  const { hint } = createCourseFormItem("facilis", "superlative nominative singular neuter");

  expect(JSON.stringify(hint)).not.toContain("issim");
});

test("no ending is marked in magis", () => {
  expect(createCourseFormItem("magnus", "adverb comparative").solution.endingRange).toBeNull();
});
