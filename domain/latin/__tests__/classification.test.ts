import {
  formatDictionaryEntry,
  getConjugation,
  getDeclension,
  getDisplayTags,
  getInflectionClass,
  hasUnpredictableParts,
} from "..";
import { createAdjective, createLexeme, createNoun, createVerb } from "./lexemes";

const amicus = createNoun("amīcus, amīcī", "masculine");
const ager = createNoun("ager, agrī", "masculine");
const castra = createNoun("castra, castrōrum", "neuter");
const civis = createNoun("cīvis, cīvis", "common");
const domus = createNoun("domus, domūs", "feminine");
const fortis = createAdjective("fortis, forte");
const amare = createVerb("amāre, amō, amāvī, amātum");
const capere = createVerb("capere, capiō, cēpī, captum");
const hortari = createVerb("hortārī, hortor, hortātus sum");
const esse = createVerb("esse, sum, fuī");
const ab = createLexeme("preposition", "ā, ab");

test.each([
  { lexeme: amicus, expected: "noun-2-us" },
  { lexeme: ager, expected: "noun-2-er" },
  { lexeme: castra, expected: "noun-2-um" },
  { lexeme: civis, expected: "noun-3-mixed" },
  { lexeme: domus, expected: "irregular-domus" },
  { lexeme: fortis, expected: "adjective-3" },
  { lexeme: capere, expected: "verb-3-io" },
  { lexeme: hortari, expected: "verb-1-deponent" },
  { lexeme: esse, expected: "irregular-esse" },
  { lexeme: createVerb("adesse, adsum, adfuī"), expected: "verb-esse-compound" },
  { lexeme: ab, expected: "uninflected" },
])("assigns $lexeme.id the class $expected", ({ lexeme, expected }) => {
  expect(getInflectionClass(lexeme)).toBe(expected);
});

test("numbers the declensions of nouns", () => {
  expect([ager, civis, domus, fortis].map(getDeclension)).toEqual([2, 3, 4, undefined]);
});

test("numbers the conjugations of regular verbs", () => {
  expect([hortari, capere, esse].map(getConjugation)).toEqual([1, 3, undefined]);
});

test.each([
  { lexeme: amare, expected: ["perfect", "passive"] },
  { lexeme: hortari, expected: ["perfect"] },
  { lexeme: createVerb("audēre, audeō, ausus sum"), expected: ["perfect"] },
])("labels the perfect passive of $lexeme.id as $expected", ({ lexeme, expected }) => {
  expect(getDisplayTags(lexeme, ["perfect", "passive"])).toEqual(expected);
});

test.each([ager, createNoun("rēx, rēgis", "masculine"), capere, esse])(
  "treats the principal parts of $id as unpredictable",
  (lexeme) => {
    expect(hasUnpredictableParts(lexeme)).toBe(true);
  }
);

test.each([amicus, civis, fortis, amare, hortari, ab])(
  "treats the principal parts of $id as predictable",
  (lexeme) => {
    expect(hasUnpredictableParts(lexeme)).toBe(false);
  }
);

test.each([
  { lexeme: amicus, expected: "amīcus, amīcī m." },
  { lexeme: civis, expected: "cīvis, cīvis m./f." },
  { lexeme: castra, expected: "castra, castrōrum n. pl." },
  { lexeme: amare, expected: "amāre, amō, amāvī, amātum" },
  { lexeme: ab, expected: "ā / ab" },
  { lexeme: createLexeme("adverb", "bene, melius, optimē"), expected: "bene, melius, optimē" },
])("formats the dictionary entry $expected", ({ lexeme, expected }) => {
  expect(formatDictionaryEntry(lexeme)).toBe(expected);
});
