import { parseRespelling, respellLemma } from "../respelling";

test.each([
  ["adiuvāre", "ad.ju.wā'.re"],
  ["-que", "que"],
  ["Iūlia", "jū'.li.a"],
  ["coëmere", "co.e'.me.re"],
  ["rēs pūblica", "rēs pū'.bli.ca"],
  ["nōn sōlum … sed etiam", "nōn sō'.lum, sed e'.ti.am"],
  ["ā (ab)", "ā, ab"],
])("respells %s as %s", (lemma, expected) => {
  expect(respellLemma(lemma)).toBe(expected);
});

test("parses syllables and the stress mark", () => {
  expect(parseRespelling("dein'.de").flat(2)).toEqual([
    { letters: "dein", isStressed: true },
    { letters: "de", isStressed: false },
  ]);
});

test("stresses a monosyllable that is a phrase by itself", () => {
  expect(parseRespelling("et, et")).toEqual([
    [[{ letters: "et", isStressed: true }]],
    [[{ letters: "et", isStressed: true }]],
  ]);
});

test("leaves a monosyllable unstressed beside a marked word", () => {
  expect(parseRespelling("rēs pū'.bli.ca")[0][0]).toEqual([{ letters: "rēs", isStressed: false }]);
});

test.each([
  ["dein.de", "has 0 stress marks"],
  ["dein'.de'", "has 2 stress marks"],
  ["'dein.de", `Invalid syllable "'dein"`],
  ["deinde", 'Invalid syllable "deinde"'],
  ["swā'.vis", 'Invalid syllable "vis"'],
  ["", 'Invalid syllable ""'],
])("rejects %j", (respelling, expected) => {
  expect(() => parseRespelling(respelling)).toThrow(expected);
});
