import { analyzeForm, analyzeLexemeForm, createStemIndex, inflectLexeme } from "..";
import { createLexeme, createNoun, createVerb } from "./lexemes";

const videre = createVerb("vidēre, videō, vīdī, vīsum");
const lexemes = [
  videre,
  createVerb("ferre, ferō, tulī, lātum"),
  createVerb("īre, eō, iī, itum"),
  createVerb("iuvāre, iuvō, iūvī, iūtum"),
  createVerb("laudāre, laudō, laudāvī, laudātum"),
  createNoun("rosa, rosae", "feminine"),
  createNoun("populus, populī", "masculine"),
  createNoun("homō, hominis", "masculine"),
  createNoun("ratiō, ratiōnis", "feminine"),
  createNoun("Rōma, Rōmae", "feminine", { pos: "properNoun" }),
  createLexeme("pronoun", "ego"),
  createLexeme("pronoun", "quī, quae, quod"),
  createLexeme("adverb", "quoque"),
];
const index = JSON.parse(JSON.stringify(createStemIndex(lexemes)));

function getLexeme(id: string) {
  return lexemes.find((lexeme) => lexeme.id === id);
}

function listAnalyses(text: string, options = {}) {
  return analyzeForm(text, index, getLexeme, options).map(({ lexemeId, form, enclitic }) =>
    [lexemeId, form.key, enclitic].filter(Boolean).join(" ")
  );
}

test.each([
  ["rosa", ["rosa nominative-singular", "rosa ablative-singular", "rosa vocative-singular"]],
  ["tuli", ["ferre perfect-indicative-active-first-singular"]],
  ["laudasse", ["laudāre perfect-infinitive-active"]],
  ["visa est", ["vidēre perfect-indicative-passive-third-singular-feminine"]],
  ["mecum", ["ego ablative-singular"]],
  ["ROMAM.", ["Rōma accusative-singular"]],
  ["juuat", ["iuvāre present-indicative-active-third-singular"]],
])("analyses %s", (text, expected) => {
  expect(listAnalyses(text)).toEqual(expected);
});

test.each(["", "rosibus", "popvlvs", "constructor", "a|ae", "rosa|ae", "que"])(
  "finds no analysis of %j",
  (text) => {
    expect(listAnalyses(text)).toEqual([]);
  }
);

test.each([
  ["rosā", ["rosa ablative-singular"]],
  ["rosārum", ["rosa genitive-plural"]],
  ["rosarum", []],
  ["uidet", []],
])("compares %s exactly with requireMacra", (text, expected) => {
  expect(listAnalyses(text, { requireMacra: true })).toEqual(expected);
});

test.each([
  ["vidēsne", ["vidēre present-indicative-active-second-singular ne"]],
  ["populusque", ["populus nominative-singular que"]],
  ["rosamve", ["rosa accusative-singular ve"]],
])("splits the enclitic of %s", (text, expected) => {
  expect(listAnalyses(text)).toEqual(expected);
});

test.each([
  ["homine", ["homō ablative-singular"]],
  ["ratiōne", ["ratiō ablative-singular"]],
  ["quoque", ["quoque"]],
])("does not split %s", (text, expected) => {
  expect(listAnalyses(text)).toEqual(expected);
});

test("does not split a word that getLexeme withholds", () => {
  expect(
    analyzeForm("quoque", index, (id) => (id === "quoque" ? undefined : getLexeme(id)))
  ).toEqual([]);
});

test("requests only the lexemes that match", () => {
  const getLexemeSpy = jest.fn(getLexeme);

  analyzeForm("iuvant", index, getLexemeSpy);

  expect(getLexemeSpy.mock.calls).toEqual([["iuvāre"]]);
});

test.each(lexemes)("finds every generated spelling of $id", (lexeme) => {
  const spellings = inflectLexeme(lexeme).flatMap((form) => form.spellings);
  const isFound = (spelling: string) =>
    analyzeForm(spelling, index, getLexeme, { requireMacra: true }).some(
      ({ lexemeId }) => lexemeId === lexeme.id
    );

  expect(spellings.filter((spelling) => !isFound(spelling))).toEqual([]);
});

test("analyses against one lexeme without an index", () => {
  expect(analyzeLexemeForm("uidit", videre).map(({ spelling }) => spelling)).toEqual(["vīdit"]);
});
