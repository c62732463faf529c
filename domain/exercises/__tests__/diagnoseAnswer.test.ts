import { course } from "@/services/course";

import { diagnoseAnswer } from "..";
import {
  createFixtureFormItem,
  evaluateForm,
  evaluateLatin,
  evaluateMeaning,
  fixtureCourse,
} from "./fixtureCourse";

test("names another form of the word", () => {
  expect(evaluateForm("amicus", "ablative plural", "amicos").diagnosis).toEqual({
    kind: "otherForm",
    given: "amīcōs",
    givenTags: ["accusative", "plural"],
    expected: { stem: "amīc", ending: "īs" },
    expectedTags: ["ablative", "plural"],
  });
});

test.each([
  ["amet", ["present", "subjunctive", "active", "third", "singular"]],
  ["amant", ["present", "indicative", "active", "third", "plural"]],
])("reads %j typed for amat as another form", (text, givenTags) => {
  expect(evaluateForm("amare", "present indicative active third singular", text)).toMatchObject({
    isCorrect: false,
    diagnosis: { kind: "otherForm", givenTags },
  });
});

test("does not name a form that is not introduced yet", () => {
  const item = createFixtureFormItem("amare", "present indicative active third singular");

  expect(
    diagnoseAnswer(course, { ...item, scopeChapterId: 5 }, { type: "text", text: "amet" }).kind
  ).toBe("unrecognized");
});

test("reads a choice with its macra", () => {
  const item = createFixtureFormItem("rosa", "genitive singular", { mode: "recognition" });

  expect(diagnoseAnswer(fixtureCourse, item, { type: "choice", choice: "rosā" })).toMatchObject({
    givenTags: ["ablative", "singular"],
  });
});

test.each([
  ["rex", "genitive plural", "regorum", "noun-2-us", "noun-3"],
  ["regere", "future indicative active third singular", "regebit", "verb-2", "verb-3"],
])("%s, %s: %j has another class's ending", (wordId, tags, text, givenClass, expectedClass) => {
  expect(evaluateForm(wordId, tags, text).diagnosis).toMatchObject({
    kind: "foreignEnding",
    givenClass,
    expectedClass,
  });
});

test("names a wrong stem", () => {
  expect(
    evaluateForm("agere", "perfect indicative active first singular", "agavi").diagnosis
  ).toEqual({
    kind: "wrongStem",
    givenStem: "agāv",
    expected: { stem: "ēg", ending: "ī" },
  });
});

test("names the word that a typed form belongs to", () => {
  expect(evaluateForm("amicus", "ablative plural", "servis").diagnosis).toMatchObject({
    kind: "differentWord",
    word: { lemma: "servus" },
  });
});

test("names the word that a typed meaning belongs to", () => {
  expect(evaluateMeaning("liber", "free", "en").diagnosis).toMatchObject({
    kind: "differentWord",
    word: { lemma: "līber" },
  });
});

test("diagnoses the wrong one of two meanings", () => {
  expect(evaluateMeaning("necare", "töten, loben", "de").diagnosis).toMatchObject({
    word: { lemma: "laudāre" },
  });
});

test("reads an inflected form typed for a lemma as another form", () => {
  expect(evaluateLatin("amare", "amat").diagnosis).toMatchObject({
    kind: "otherForm",
    expectedTags: ["present", "infinitive", "active"],
  });
});

test("marks the differing letters of an unrecognised answer, ignoring macra", () => {
  expect(evaluateLatin("amicus", "amikus").diagnosis).toEqual({
    kind: "unrecognized",
    given: [
      { text: "ami", isDifferent: false },
      { text: "k", isDifferent: true },
      { text: "us", isDifferent: false },
    ],
    expected: [
      { text: "amī", isDifferent: false },
      { text: "c", isDifferent: true },
      { text: "us", isDifferent: false },
    ],
  });
});

test("names no gender against a form that has none", () => {
  expect(
    evaluateForm("amare", "perfect indicative passive second singular", "amavisti").diagnosis
      .expectedTags
  ).toEqual(["perfect", "indicative", "passive", "second", "singular"]);
});

test("names no ending for a compound of esse", () => {
  expect(
    evaluateForm("posse", "present indicative active first singular", "potes").diagnosis.expected
  ).toEqual({ stem: "possum", ending: "" });
});

test("lists the typed meaning of the other word, even if it is never shown", () => {
  expect(evaluateMeaning("rex", "honor", "en").diagnosis.word.meanings).toEqual([
    "honour",
    "honor",
  ]);
});

test("names every case that the typed form can be", () => {
  expect(evaluateForm("rosa", "genitive plural", "rosis").diagnosis.givenTags).toEqual([
    "dative",
    "plural",
    "ablative",
  ]);
});
