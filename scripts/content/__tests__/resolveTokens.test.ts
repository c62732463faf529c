import { analyzeLine, resolveTokens } from "../tokens/resolveTokens";
import { createReporter, createScope } from "./fixtures";

function resolveLine(text: string, chapterId = 104) {
  const { errors, report } = createReporter();
  const { la, tokens } = analyzeLine({ text, report }, createScope(chapterId));
  return { la, tokens: resolveTokens(tokens, report), errors };
}

test("tells words apart by their macra", () => {
  const { tokens } = resolveLine("Hic puer hīc habitat.");

  expect(tokens.map((token) => token.wordId)).toEqual(["hic-this", "puer", "hic-here", "habitare"]);
});

test.each([
  ["vidēsne", "videre", "ne"],
  ["populusque", "populus", "que"],
  ["homine", "homo", undefined],
  ["quoque", "quoque", undefined],
])("resolves %s to %s with the enclitic %s", (text, wordId, enclitic) => {
  expect(resolveLine(text).tokens).toMatchObject([{ wordId, enclitic }]);
});

test.each([
  ["an unknown form", "puellōs", 104, '"puellōs": no word has this form'],
  [
    "a wrong macron",
    "amāt",
    104,
    '"amāt": wrong macra or spelling; write "amat" (amare, chapter 1)',
  ],
  [
    "an unlisted name",
    "Titus",
    104,
    '"Titus": no word has this form; a name belongs in names.yaml',
  ],
  ["a later word", "homō", 14, '"homō": word homo comes in chapter 15'],
  ["a later form", "rosā", 5, '"rosā": the ablative singular of rosa comes in chapter 6'],
  [
    "a later perfect formation",
    "vīdī",
    20,
    '"vīdī": the perfect indicative active first singular of videre comes in chapter 21',
  ],
  ["a later enclitic", "rosaque", 10, '"rosaque": -que comes in chapter 11'],
  [
    "an early short form",
    "amāvēre",
    94,
    '"amāvēre": short forms come in chapter 95; write "amāvērunt"',
  ],
  [
    "a token that fits two words",
    "quod",
    29,
    '"quod": fits several words; write quod(qui) or quod(quod-because)',
  ],
  [
    "an annotation with another word's id",
    "rosa(puella)",
    104,
    '"rosa": not a form of "puella"; it fits rosa',
  ],
  ["an annotation with wrong tags", "rosam(dat)", 104, '"rosam": the form is not dative'],
  ["a wrong case after a preposition", "ad rosā", 104, '"ad": must be followed by the accusative'],
])("reports %s", (_, text, chapterId, expected) => {
  expect(resolveLine(text, chapterId).errors).toEqual([expected]);
});

test("reports every faulty token of a line", () => {
  expect(resolveLine("puellōs amāt").errors).toHaveLength(2);
});

test("allows an early form, but no other form of its word", () => {
  expect(resolveLine("tū tibi", 9).errors).toEqual([
    '"tibi": the dative singular of tu comes in chapter 15',
  ]);
});

test("exempts a name from chapter scope", () => {
  expect(resolveLine("Mārcī", 1).errors).toEqual([]);
});

test("ignores a homograph that is not reached yet", () => {
  expect(resolveLine("cum puellā", 6).tokens[0].wordId).toBe("cum-with");
});

test("narrows a token to its annotation", () => {
  expect(resolveLine("quod(qui acc)").tokens).toEqual([
    { text: "quod", wordId: "qui", analyses: [["accusative", "singular", "neuter"]] },
  ]);
});

test("removes annotations from the sentence", () => {
  expect(resolveLine("Rosa puellae(gen) est.").la).toBe("Rosa puellae est.");
});

test("narrows the case of an adjective and its noun after a preposition", () => {
  expect(resolveLine("cum bonīs puellīs", 10).tokens[2].analyses).toEqual([["ablative", "plural"]]);
});

test("reads cum as the conjunction if no ablative can follow", () => {
  expect(resolveLine("cum puellam videt").tokens[0].wordId).toBe("cum-when");
});

test("drops the vocative inside a clause", () => {
  expect(resolveLine("Puella amat.").tokens[0].analyses).toEqual([["nominative", "singular"]]);
});

test("keeps the vocative of a word that punctuation sets off", () => {
  expect(resolveLine("Vidē, puella!").tokens[1].analyses).toContainEqual(["vocative", "singular"]);
});

test("prefers a listed adverb to the same form of its adjective", () => {
  expect(resolveLine("bene")).toMatchObject({ tokens: [{ wordId: "bene" }], errors: [] });
});

test("reads an infinitive as no passive imperative or short form", () => {
  expect(resolveLine("amāre").tokens[0].analyses).toEqual([["present", "infinitive", "active"]]);
});

test("joins a compound verb form into one token", () => {
  expect(resolveLine("amāta est").tokens).toEqual([
    {
      text: "amāta est",
      wordId: "amare",
      analyses: [["perfect", "indicative", "passive", "third", "singular", "feminine"]],
    },
  ]);
});
