import { analyzeMalformation, findForms, parseTags, type Lexeme } from "..";
import { createAdjective, createNoun, createVerb } from "./lexemes";

const rex = createNoun("rēx, rēgis", "masculine");
const agere = createVerb("agere, agō, ēgī, āctum");
const FUTURE = "future indicative third singular";

function analyzeAnswer(text: string, lexeme: Lexeme, tags: string) {
  return analyzeMalformation(text, lexeme, findForms(lexeme, parseTags(tags))[0]);
}

test.each([
  ["rēgōrum", rex, "genitive plural", "noun-2-us", "ōrum"],
  ["urbum", createNoun("urbs, urbis", "feminine"), "genitive plural", "noun-3", "um"],
  ["regēbit", createVerb("regere, regō, rēxī, rēctum"), FUTURE, "verb-2", "ēbit"],
  ["audibit", createVerb("audīre, audiō, audīvī, audītum"), FUTURE, "verb-2", "ēbit"],
  ["sequebitur", createVerb("sequī, sequor, secūtus sum"), FUTURE, "verb-2", "ēbitur"],
  [
    "fortam",
    createAdjective("fortis, forte"),
    "accusative singular feminine",
    "adjective-1-2",
    "am",
  ],
  ["longiter", createAdjective("longus, longa, longum"), "adverb", "adjective-3", "iter"],
])("recognises another class's ending in %s", (text, lexeme, tags, inflectionClass, ending) => {
  expect(analyzeAnswer(text, lexeme, tags)).toEqual({
    kind: "foreignEnding",
    inflectionClass,
    ending,
  });
});

test.each([
  ["agāvī", agere, "perfect indicative first singular", "agāv"],
  ["agitus est", agere, "perfect indicative passive third singular", "agit"],
  ["egebat", agere, "imperfect indicative third singular", "ēg"],
  ["davit", createVerb("dare, dō, dedī, datum"), "perfect indicative third singular", "dāv"],
  ["rexem", rex, "accusative singular", "rēx"],
  ["corpis", createNoun("corpus, corporis", "neuter"), "genitive singular", "corp"],
  ["bonior", createAdjective("bonus, bona, bonum"), "comparative", "bon"],
  ["facilissimus", createAdjective("facilis, facile"), "superlative", "facilissim"],
])("recognises the wrong stem in %s", (text, lexeme, tags, stem) => {
  expect(analyzeAnswer(text, lexeme, tags)).toEqual({ kind: "wrongStem", stem });
});

test.each(["regum", "xyzum", "regxyz", ""])("does not explain %j for rēgum", (text) => {
  expect(analyzeAnswer(text, rex, "genitive plural")).toBeUndefined();
});
