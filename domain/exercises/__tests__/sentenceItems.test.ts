import { course } from "@/services/course";

import { diagnoseAnswer } from "..";
import { findViolatedOrderRule } from "../answers/tileOrder";
import { createItemContext } from "../items/itemContext";
import { createSentenceItem } from "../items/sentenceItems";
import { createContext, createProgressAt } from "./sessionHelpers";

const sentences = course.chapters.flatMap(({ id }) => course.getChapterBody(id).sentences);

function findSentence(text) {
  return sentences.find(({ la }) => la.includes(text));
}

function createItem(text, mode, seed = 1) {
  const sentence = findSentence(text);
  const context = createContext(createProgressAt(sentence.chapterId), { seed });
  return createSentenceItem(createItemContext(context), sentence, mode);
}

function listQuestions(text) {
  return Array.from({ length: 100 }, (_, seed) => createItem(text, "recognition", seed));
}

function listChoices(text, element) {
  const questions = listQuestions(text).filter(({ phrase }) => phrase.element === element);
  return questions.flatMap(({ choices }) => choices);
}

test("adverbial and complement are not offered against a dative", () => {
  const choices = listChoices("agricolīs magnō dētrīmentō", "dativeObject");

  expect(choices).toContain("subject");
  expect(choices).not.toContain("adverbial");
  expect(choices).not.toContain("predicateNoun");
});

test.each([
  ["agricolīs magnō dētrīmentō", "magnō dētrīmentō"],
  ["tamen cīvēs silent", "tamen"],
])("in %j, %j is neither asked for nor offered", (text, phraseText) => {
  const texts = listQuestions(text).flatMap(({ phrase, choices }) => [phrase.text, ...choices]);

  expect(texts).not.toContain(phraseText);
});

test("a phrase that contains an attribute is no distractor for the attribute", () => {
  const choices = listChoices("Nauta bonus vītam puerī", "attribute");

  expect(choices).toContain("servat");
  expect(choices).not.toContain("vītam puerī");
});

test("subject is not offered against an accusative that has an infinitive", () => {
  const choices = listChoices("Iūdicem mentīrī", "object");

  expect(choices).toContain("predicate");
  expect(choices).not.toContain("subject");
});

test("the verb of a clause inside the queried clause is no distractor", () => {
  const choices = listQuestions("cui nisi resistēmus")
    .filter(({ query }) => query?.element === "predicate" && query.clauseKind === "relative")
    .flatMap((question) => question.choices);

  expect(choices).toContain("perībimus");
  expect(choices).not.toContain("resistēmus");
});

test("a missed construction is diagnosed with both of its parts", () => {
  const item = createItem("Nāve ārdente", "recognition");

  expect(diagnoseAnswer(course, item, { type: "choice", choice: "nāve … nautae" })).toEqual({
    kind: "wrongConstruction",
    clauseKind: "ablativeAbsolute",
    text: "nāve ārdente",
  });
});

test.each([
  ["carptās esse", "carpsisse"],
  ["intercēpēre", "intercēpisse"],
])("the diagnosis expects %j, as the sentence spells it, instead of %j", (expected, tileText) => {
  const item = createItem(expected, "production");
  const tileIds = [item.tiles.find(({ text }) => text === tileText).id];

  expect(diagnoseAnswer(course, item, { type: "tiles", tileIds }).expected).toEqual({
    stem: expected,
    ending: "",
  });
});

test.each([
  ["aliter vīvit", "aliter|ac|disserit|iste philosophus|vīvit", undefined],
  ["aliter vīvit", "ac|disserit|iste philosophus|aliter|vīvit", "correlative"],
  ["perinde ēvēnērunt", "omnia|ac|spērāveram|perinde|ēvēnērunt", "correlative"],
  ["Probitās eius maior", "quam ut|ultiōnem|quaerat|probitās eius|maior|est", "correlative"],
  ["Hōra tam sēra", "ut|convīvae|discēdant|hōra|tam sēra|est", "correlative"],
  ["tam pudīca", "fīlia|tam pudīca|est|māter|quam|fuit", "leading"],
])("in %j, the order %j violates %s", (text, order, expected) => {
  expect(findViolatedOrderRule(findSentence(text).clauses, order.split("|"))).toBe(expected);
});
