import { compileWords } from "./fixtures";

const AMICUS = "amicus:\n  noun: amīcus, amīcī m.\n  de: Freund | Kamerad\n  en: friend\n";

function compileEntry(fields: string) {
  return compileWords(`word:\n  ${fields}\n  de: Wort\n  en: word`);
}

test("compiles a dictionary entry", () => {
  expect(compileWords(AMICUS, 12).words).toEqual([
    {
      id: "amicus",
      pos: "noun",
      principalParts: ["amīcus", "amīcī"],
      gender: "masculine",
      chapterId: 12,
      lemma: "amīcus",
      lemmaPlain: "amicus",
      meanings: { de: ["Freund"], en: ["friend"] },
      acceptedMeanings: { de: ["Kamerad"], en: [] },
      governedCases: [],
      wordClasses: ["noun", "noun-2-us", "declension-2"],
      audioFile: "assets/audio/012/amicus.m4a",
    },
  ]);
});

test("keeps a comma inside brackets within one meaning", () => {
  const { words } = compileWords(
    "inquit:\n  verb: inquit\n  de: sagt (er, sie), sagte\n  en: says"
  );

  expect(words[0].meanings.de).toEqual(["sagt (er, sie)", "sagte"]);
});

test("reads meanings that look like YAML literals as text", () => {
  const { words } = compileWords("verus:\n  adj: vērus, vēra, vērum\n  de: null\n  en: true");

  expect(words[0].meanings).toEqual({ de: ["null"], en: ["true"] });
});

test("rejects a fifth meaning", () => {
  expect(compileWords(AMICUS.replace("friend", "a, b, c, d, e")).errors).toEqual([
    'words.yaml:4: amicus.en: expected 1 to 4 meanings before "|", found 5',
  ]);
});

test("rejects an entry without an English meaning", () => {
  expect(compileWords(AMICUS.replace("  en: friend\n", "")).errors).toEqual([
    "words.yaml:1: amicus: the field en is missing",
  ]);
});

test("rejects a noun without a gender", () => {
  expect(compileEntry("noun: rosa, rosae").errors).toEqual([
    "words.yaml:1: word: nouns and names, and no other words, need a gender: m., f., n. or m./f.",
  ]);
});

test("keeps the valid entries of a file that has a faulty one", () => {
  const { words } = compileWords(`rosa:\n  noun: rosa\n${AMICUS}`);

  expect(words.map((word) => word.id)).toEqual(["amicus"]);
});

test("makes a verb that governs the dative intransitive", () => {
  expect(compileEntry("verb: pārēre, pāreō, pāruī + dat").words[0]).toMatchObject({
    governedCases: ["dative"],
    flags: ["intransitive"],
  });
});

test("rejects an early form that the word does not have", () => {
  expect(compileEntry("pron: ego\n  early: tē").errors).toEqual([
    'words.yaml:1: word: early form "tē" is not a form of this word',
  ]);
});

test.each([
  ["amāre, amō, amāvī", "perfect-v"],
  ["servāre, servō, servāvī", "perfect-v"],
  ["monēre, moneō, monuī", "perfect-u"],
  ["regere, regō, rēxī", "perfect-s"],
  ["movēre, moveō, mōvī", "perfect-long"],
  ["relinquere, relinquō, relīquī", "perfect-long"],
  ["caedere, caedō, cecīdī", "perfect-other"],
  ["statuere, statuō, statuī", "perfect-other"],
])("classifies %s as %s", (principalParts, expected) => {
  expect(compileEntry(`verb: ${principalParts}`).words[0].wordClasses).toContain(expected);
});

test("names the line of a YAML syntax error", () => {
  const [error] = compileWords(AMICUS.replace("Freund", "Plural: Freunde")).errors;

  expect(error).toMatch(/^words\.yaml:3: invalid YAML: .* in double quotes\)$/);
});

test("rejects a file that is not UTF-8", () => {
  expect(compileWords(Buffer.from("de: Mädchen", "latin1")).errors).toEqual([
    "words.yaml:1: the file is not UTF-8; save it in that encoding",
  ]);
});

test("expands alternative spellings to complete sets of principal parts", () => {
  expect(compileEntry("verb: lavāre, lavō, lāvī, lautum/lavātum/lōtum").words[0]).toMatchObject({
    principalParts: ["lavāre", "lavō", "lāvī", "lautum"],
    alternativeParts: [
      ["lavāre", "lavō", "lāvī", "lavātum"],
      ["lavāre", "lavō", "lāvī", "lōtum"],
    ],
  });
});

test("rejects an empty alternative spelling", () => {
  expect(compileEntry("adv: quotiēns/").errors).toEqual([
    'words.yaml:1: word: expected "principal, parts [m.|f.|n.|m./f.] [+ case] [; flags]", found "quotiēns/"',
  ]);
});
