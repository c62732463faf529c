import { createStemIndex, findLexemeIds, formatDictionaryEntry, inflectLexeme } from "..";
import { createLexeme, createNoun, createVerb, listSpellings } from "./lexemes";

const epistula = createNoun("epistula, epistulae", "feminine", {
  alternativeParts: [["epistola", "epistolae"]],
});
const explicare = createVerb("explicāre, explicō, explicāvī, explicātum", {
  alternativeParts: [["explicāre", "explicō", "explicuī", "explicitum"]],
});

test("lists an alternative spelling after the taught one", () => {
  expect(listSpellings(epistula, "genitive plural")).toEqual(["epistulārum", "epistolārum"]);
});

test("builds every tense on an alternative stem", () => {
  expect(listSpellings(explicare, "pluperfect indicative active third singular")).toEqual([
    "explicāverat",
    "explicārat",
    "explicuerat",
  ]);
});

test("lists a form of a shared stem once", () => {
  expect(listSpellings(explicare, "present infinitive active")).toEqual(["explicāre"]);
});

test("omits alternatives from the dictionary entry", () => {
  const quotiens = createLexeme("adverb", "quotiēns", { alternativeParts: [["quotiēs"]] });

  expect(formatDictionaryEntry(quotiens)).toBe("quotiēns");
});

test("indexes the forms of an alternative", () => {
  expect(findLexemeIds("epistolam", createStemIndex([epistula]))).toEqual(["epistula"]);
});

test("indexes an alternative stem without a second ending set", () => {
  expect(createStemIndex([epistula]).endingSets).toHaveLength(1);
});

test("names inconsistent alternative parts in the error", () => {
  const lexeme = { ...epistula, alternativeParts: [["epistola", "epistulae"]] };

  expect(() => inflectLexeme(lexeme)).toThrow(
    "[epistola, epistulae]: nominative and genitive fit no declension"
  );
});
