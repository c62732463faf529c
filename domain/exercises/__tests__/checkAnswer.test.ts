import { canSubmitAnswer, checkAnswer } from "..";
import { createPrincipalPartItem } from "../items/formItems";
import { listDrillableParts } from "../principalParts";
import {
  createFixtureContext,
  createFixtureFormItem,
  evaluateForm,
  evaluateLatin,
  evaluateMeaning,
  evaluateText,
  fixtureCourse,
} from "./fixtureCourse";

describe("a word into Latin", () => {
  test.each([
    ["amare", "amare"],
    ["amare", " AMĀRE "],
    ["amare", "ama\u0304re"],
    ["amare", "amo"],
    ["amare", "amo, amare, amavi, amatum"],
    ["amicus", "amīcus, amīcī m."],
    ["amicus", "amicus, -i m"],
    ["magnus", "magnus/a/um"],
    ["venire", "uenire"],
    ["a", "ab"],
    ["a", "ā / ab"],
    ["ad", "ad + Akk."],
  ])("%s accepts %j", (wordId, text) => {
    expect(evaluateLatin(wordId, text)).toMatchObject({ isCorrect: true, note: null });
  });

  test.each([
    ["amare", "amere"],
    ["amare", "amavi"],
    ["amare", "amare, laudare"],
    ["amare", "?"],
    ["amicus", "amicus, amici f."],
    ["amicus", "amicvs"],
    ["agere", "agere, ago, agavi"],
  ])("%s rejects %j", (wordId, text) => {
    expect(evaluateLatin(wordId, text).isCorrect).toBe(false);
  });

  test.each(["interficere", "interficio"])(
    "accepts the synonym %j and shows the target",
    (text) => {
      expect(evaluateLatin("necare", text, "de")).toMatchObject({
        isCorrect: true,
        note: { kind: "synonym", given: "interficere", expected: "necāre" },
      });
    }
  );

  test("rejects a synonym that the brackets of the prompt rule out", () => {
    expect(evaluateLatin("amica", "amicus", "en").isCorrect).toBe(false);
  });
});

describe("a meaning", () => {
  test.each([
    ["numerare", "zaehlen", "de"],
    ["numerare", "za\u0308hlen", "de"],
    ["magnus", "gross", "de"],
    ["magnus", "GROSS", "de"],
    ["amicus", "der Freund", "de"],
    ["amicus", "Freund. ", "de"],
    ["amicus", "Freund (m.)", "de"],
    ["amicus", "the friend", "en"],
    ["amare", "to love", "en"],
    ["amare", "(to) love", "en"],
    ["ad", "to", "en"],
    ["honor", "honor", "en"],
    ["cum", "when", "en"],
    ["petere", "bitten um", "de"],
    ["petere", "bitten (um)", "de"],
    ["petere", "angreifen, bitten", "de"],
    ["petere", "angreifen/bitten;", "de"],
    ["petere", "angreifen bitten", "de"],
    ["petere", "to ask or to attack", "en"],
  ])("%s accepts %j in %s", (wordId, text, language) => {
    expect(evaluateMeaning(wordId, text, language)).toMatchObject({ isCorrect: true, note: null });
  });

  test.each([
    ["a missing umlaut", "numerare", "zahlen", "de"],
    ["one wrong meaning of two", "petere", "bitten, schlafen", "de"],
    ["the other language", "rex", "king", "de"],
    ["a typo in a short word", "rex", "Könik", "de"],
    ["a typo that spells another word's meaning", "regere", "denken", "de"],
    ["two typos in one word", "petere", "angriefem", "de"],
    ["a typo in each of two meanings", "petere", "angriefen, bittn", "de"],
    ["an article alone", "amicus", "the", "en"],
    ["punctuation alone", "amicus", ", .", "en"],
    ['"to" before a noun', "amicus", "to friend", "en"],
  ])("rejects %s", (_, wordId, text, language) => {
    expect(evaluateMeaning(wordId, text, language).isCorrect).toBe(false);
  });

  test.each(["Fruend", "Freunt", "Frend", "Freundd"])("accepts the typo %j with a note", (text) => {
    expect(evaluateMeaning("amicus", text, "de")).toMatchObject({
      isCorrect: true,
      note: { kind: "typo", expected: "Freund" },
    });
  });
});

describe("a typed form", () => {
  test.each([
    ["venire", "present imperative singular", "veni!", true],
    ["venire", "present imperative singular", "ueni", true],
    ["laudare", "perfect indicative active third plural", "laudaverunt", true],
    ["laudare", "perfect indicative active third plural", "laudavere", true],
    ["laudare", "perfect indicative active third plural", "laudarunt", true],
    ["laudare", "perfect indicative active third plural", "laudare", false],
    ["laudare", "perfect indicative active third plural", "laudaverint", false],
    ["oriri", "perfect indicative passive third singular", "ortus est", true],
    ["oriri", "perfect indicative passive third singular", "orta est", true],
    ["oriri", "perfect indicative passive third singular", "ortus", false],
  ])("%s, %s: %j is %s", (wordId, tags, text, expected) => {
    expect(evaluateForm(wordId, tags, text).isCorrect).toBe(expected);
  });

  test.each([
    ["magnam", true],
    ["rosam magnam", true],
    ["magnam rosam", true],
    ["rosam magnum", false],
    ["rosam", false],
  ])("agreement with rosam: %j is %s", (text, expected) => {
    const agreesWith = { wordId: "rosa", form: "rosam" };
    const item = createFixtureFormItem("magnus", "accusative singular feminine", { agreesWith });

    expect(evaluateText(item, text).isCorrect).toBe(expected);
  });

  test.each([
    ["actum", true],
    ["actus", true],
    ["agere, ago, egi, actum", true],
    ["egi", false],
  ])("the last principal part of agere: %j is %s", (text, expected) => {
    const word = fixtureCourse.getWord("agere");
    const part = listDrillableParts(fixtureCourse, word, 1).at(-1);
    const item = createPrincipalPartItem(createFixtureContext(), word, part);

    expect(evaluateText(item, text).isCorrect).toBe(expected);
  });
});

describe("submission", () => {
  test.each([
    ["empty text", { type: "text", text: "" }, false],
    ["white space", { type: "text", text: " \n" }, false],
    ["120 characters", { type: "text", text: "a".repeat(120) }, true],
    ["121 characters", { type: "text", text: "a".repeat(121) }, false],
    ["no tiles", { type: "tiles", tileIds: [] }, false],
  ])("%s", (_, answer, expected) => {
    expect(canSubmitAnswer(answer)).toBe(expected);
  });

  test("text over the limit is incorrect without being parsed", () => {
    expect(evaluateMeaning("amare", "love, ".repeat(100), "en")).toMatchObject({
      isCorrect: false,
      diagnosis: null,
    });
  });

  test("an answer of the wrong type throws", () => {
    const item = createFixtureFormItem("rosa", "genitive singular");

    expect(() => checkAnswer(fixtureCourse, item, { type: "choice", choice: "rosae" })).toThrow(
      'An item of type "typeForm" takes no answer of type "choice"'
    );
  });
});

test.each([
  ["mirari", "wundern (sich)", "de"],
  ["petere", "jdn. bitten", "de"],
  ["petere", "bitten um etw.", "de"],
  ["laudare", "jemanden loben", "de"],
  ["laudare", "to praise sb.", "en"],
  ["posse", "to be able to", "en"],
])(
  "the meaning of %s passes as %j, in the notation of a vocabulary list",
  (wordId, text, language) => {
    expect(evaluateMeaning(wordId, text, language)).toMatchObject({ isCorrect: true, note: null });
  }
);

test("a placeholder alone is no meaning", () => {
  expect(evaluateMeaning("laudare", "jemanden", "de").isCorrect).toBe(false);
});

test("an alternative spelling of the lemma passes", () => {
  expect(evaluateLatin("epistula", "epistola", "de").isCorrect).toBe(true);
});

test("a meaning that holds only in comparisons makes no synonym", () => {
  expect(evaluateLatin("cum-when", "atque", "de").isCorrect).toBe(false);
});
