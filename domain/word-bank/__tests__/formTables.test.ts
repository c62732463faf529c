import { findForms } from "@/domain/latin";

import { createFormTables } from "../formTables";

const ROSA = { id: "rosa", pos: "noun", principalParts: ["rosa", "rosae"], gender: "feminine" };
const BONUS = { id: "bonus", pos: "adjective", principalParts: ["bonus", "bona", "bonum"] };
const AMARE = { id: "amare", pos: "verb", principalParts: ["amāre", "amō", "amāvī", "amātum"] };

function formatFirstTable(lexeme, tags, caseOrder = "traditional") {
  const [{ rows }] = createFormTables(findForms(lexeme, tags), caseOrder);
  return rows.map(({ cells }) => cells.map((form) => form?.spellings[0]).join(" | "));
}

test("the traditional order puts the genitive second", () => {
  expect(formatFirstTable(ROSA, ["plural"])).toEqual([
    "rosae",
    "rosārum",
    "rosīs",
    "rosās",
    "rosīs",
    "rosae",
  ]);
});

test("the British order puts the accusative before the genitive", () => {
  expect(formatFirstTable(ROSA, ["plural"], "british")).toEqual([
    "rosae",
    "rosae",
    "rosās",
    "rosārum",
    "rosīs",
    "rosīs",
  ]);
});

test("an adjective has a column for each gender", () => {
  expect(formatFirstTable(BONUS, ["singular"])[0]).toBe("bonus | bona | bonum");
});

test("a compound tense shows its masculine forms", () => {
  expect(formatFirstTable(AMARE, ["perfect", "indicative", "passive"])).toEqual([
    "amātus sum | amātī sumus",
    "amātus es | amātī estis",
    "amātus est | amātī sunt",
  ]);
});

test("the gerund is a list", () => {
  expect(formatFirstTable(AMARE, ["gerund"])).toEqual(["amandī", "amandō", "amandum", "amandō"]);
});
