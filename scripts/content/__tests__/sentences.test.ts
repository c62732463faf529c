import { createSets } from "../chapter/header";
import { collectPhrases } from "../sentences/clauses";
import { compileSentence, compileSentences } from "../sentences/sentences";
import { createReporter, createScope, openFile } from "./fixtures";

function compileLine(text: string, distractors = "not: nautīs, nautārum") {
  const { errors, report } = createReporter();
  const passage = {
    latin: { text, report },
    translations: { de: "Satz", en: "sentence" },
    extraLines: [{ text: distractors, report }],
  };
  const sentence = compileSentence(passage, createScope(104));
  return { sentence, phrases: sentence.clauses.flatMap(collectPhrases), errors };
}

test("removes the markup from the sentence", () => {
  expect(compileLine("[S Puer], {rel [O quem] [V videō]}, [V amat].").sentence.la).toBe(
    "Puer, quem videō, amat."
  );
});

test("keeps a capital in a tile only for a name", () => {
  const { phrases } = compileLine("[O Puellam] [S Mārcus] [V nōn videt].");

  expect(phrases.map(({ text }) => text)).toEqual(["puellam", "Mārcus", "nōn videt"]);
});

test("nests clauses", () => {
  expect(
    compileLine("{sub [C Cum] {aci [S puerum] [V amāre]} [V videam]}, [V amō].").sentence.clauses
  ).toMatchObject([
    {
      kind: "main",
      children: [
        {
          kind: "subordinate",
          children: [{ text: "cum" }, { kind: "accusativeWithInfinitive" }, { text: "videam" }],
        },
        { text: "amō" },
      ],
    },
  ]);
});

test.each([
  ["a conjunction", "[C Sed] [V amat].", ["leading", "free"]],
  [
    "a question word after an address",
    "[Voc Mārce], [A cūr] [V amās]?",
    ["detached", "leading", "free"],
  ],
  ["a word with -ne", "[V Vidēsne] [O rosam]?", ["leading", "free"]],
  ["a relative", "[V Videō] {rel [O quem] [V amās]}.", ["free", "leading", "free"]],
  [
    "a connecting relative",
    "{sub [O Quem] [C cum] [V videam]}, [V amō].",
    ["leading", "leading", "free", "free"],
  ],
  ["enim", "[S Puer] [C enim] [V amat].", ["free", "postpositive", "free"]],
])("derives the position of %s", (_, text, expected) => {
  expect(compileLine(text).phrases.map(({ position }) => position)).toEqual(expected);
});

test("narrows a subject to the nominative", () => {
  expect(compileLine("[S Puellae] [V amant].").phrases[0].tokens[0].analyses).toEqual([
    ["nominative", "plural"],
  ]);
});

test("narrows the subject of an ablative absolute to the ablative", () => {
  expect(compileLine("{abs [S Rosīs] [V vīsīs]} [V amat].").phrases[0].tokens[0].analyses).toEqual([
    ["ablative", "plural"],
  ]);
});

test("reads a historic infinitive as no finite form", () => {
  expect(compileLine("[S Puer] [V amāre].").phrases[1].tokens[0].analyses).toEqual([
    ["present", "infinitive", "active"],
  ]);
});

test("does not take a genitive attribute for the head of its tile", () => {
  expect(compileLine("[S Dominī puer] [V amat].").phrases[0].headIndex).toBe(1);
});

test.each([
  [
    "a label that the form contradicts",
    "[S Puellam] [V amat].",
    "[S Puellam]: no word has a form for the subject of this main clause",
  ],
  [
    "two predicates in one clause",
    "[V Amat], [V videt].",
    '"amat" and "videt" are each the predicate of one clause; join them in one tile, or add groups such as {main …}',
  ],
  ["nōn as a tile", "[A Nōn] [V amat].", '"nōn" belongs in the tile of the word that it negates'],
  [
    "-que split from its partner",
    "[O Rosam] [O puerumque] [V videt].",
    '"puerumque" belongs in the tile of the word that -que joins it to',
  ],
  [
    "a conjunction inside a clause",
    "[O Rosam] [C sed] [V videt].",
    '"sed" must start its clause; open a new group before it, or keep it inside a tile',
  ],
])("reports %s", (_, text, expected) => {
  expect(compileLine(text).errors).toEqual([expected]);
});

test.each([
  ["[S Puer] amat.", '"amat" is outside any tile'],
  ["[S Puer] [Z amat].", 'unknown label "Z"'],
  ["[S Puer] {sub [C cum] [V amat].", 'a group lacks its closing "}"'],
  ["[S Puer [G dominī]] [V amat].", "tiles do not nest"],
])("rejects the markup of %s", (text, expected) => {
  expect(() => compileLine(text)).toThrow(expected);
});

test.each([
  ["is no real form", "rosum", '"rosum": no word has this form'],
  ["equals a tile", "tē", 'distractor "tē" fits a translation as well as the tile "tē"'],
  [
    "is another word for you",
    "vōs",
    'distractor "vōs" fits a translation as well as the tile "tē"',
  ],
  [
    "is the other past tense",
    "amābat",
    'distractor "amābat" fits a translation as well as the tile "amāvit"',
  ],
])("reports a distractor that %s", (_, distractor, expected) => {
  expect(compileLine("[O Tē] [V amāvit].", `not: amant, ${distractor}`).errors).toEqual([expected]);
});

test("allows the plural imperative as a distractor where an address shows the number", () => {
  expect(compileLine("[V Vidē], [Voc Mārce]!", "not: vidēte, Mārcus").errors).toEqual([]);
});

test("reports the plural imperative as a distractor without an address", () => {
  expect(compileLine("[V Vidē] [O rosam]!", "not: vidēte, rosa").errors).toEqual([
    'distractor "vidēte" fits a translation as well as the tile "vidē"',
  ]);
});

test("reports a word of a later set, with its line", () => {
  const scope = createScope(1);
  const { directory, getErrors } = openFile(
    "1: |\n  [S Puer] [V amat].\n  Der Junge liebt.\n  The boy loves.\n  not: puerī, puella\n"
  );

  compileSentences(directory, createSets(1, false, scope.courseDictionary.words), "1.g1", scope);

  expect(getErrors()).toContain('sentences.yaml:2: "amat": word amare comes in the later set 1.2');
});
