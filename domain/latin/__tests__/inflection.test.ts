import { findForm, getTagKey, inflectLexeme, parseTags } from "..";
import {
  createAdjective,
  createLexeme,
  createNoun,
  createVerb,
  listForms,
  listSpellings,
} from "./lexemes";

const rex = createNoun("rēx, rēgis", "masculine");
const facere = createVerb("facere, faciō, fēcī, factum");

describe.each([
  rex,
  facere,
  createNoun("rēs pūblica, reī pūblicae", "feminine"),
  createVerb("redīre, redeō, rediī, reditum"),
  createVerb("nōlle, nōlō, nōluī"),
  createAdjective("multus, multa, multum"),
  createLexeme("pronoun", "quisquam, quidquam"),
])("forms of $id", (lexeme) => {
  const forms = inflectLexeme(lexeme);

  test("split the taught spelling into stem and ending", () => {
    expect(forms.filter((form) => form.stem + form.ending !== form.spellings[0])).toEqual([]);
  });

  test("have unique keys", () => {
    expect(new Set(forms.map((form) => form.key)).size).toBe(forms.length);
  });

  test("have their tags in canonical order", () => {
    expect(forms.filter((form) => form.key !== getTagKey(form.tags))).toEqual([]);
  });

  test("equal those found one by one", () => {
    expect(forms.map((form) => findForm(lexeme, form.tags))).toEqual(forms);
  });
});

describe("findForm", () => {
  test("accepts tags in any order", () => {
    expect(findForm(rex, ["plural", "dative"])).toMatchObject({
      key: "dative-plural",
      stem: "rēg",
      ending: "ibus",
    });
  });

  test("reports no ending where the stem is not visible", () => {
    expect(findForm(rex, ["nominative", "singular"])).toMatchObject({ stem: "rēx", ending: "" });
  });

  test("marks a form that deviates from its class", () => {
    expect(findForm(facere, ["present", "imperative", "singular"])).toMatchObject({
      spellings: ["fac"],
      isIrregular: true,
    });
  });
});

describe("overrides", () => {
  test("replace the spellings of a form", () => {
    const noun = createNoun("faber, fabrī", "masculine", {
      overrides: { "plural genitive": ["fabrum", "fabrōrum"] },
    });

    expect(listSpellings(noun, "genitive plural")).toEqual(["fabrum", "fabrōrum"]);
  });

  test("remove every form with the tags of an empty list", () => {
    const verb = createVerb("accidere, accidō, accidī", { overrides: { first: [], second: [] } });

    expect(listForms(verb, "present indicative active")).toBe("accidit, accidunt");
  });

  test("add a form that the paradigm lacks", () => {
    const adjective = createAdjective("Latīnus, Latīna, Latīnum", {
      overrides: { adverb: ["Latīnē"] },
    });

    expect(listForms(adjective, "adverb")).toBe("Latīnē");
  });

  test("of the positive leave the comparative unchanged", () => {
    const adjective = createAdjective("dulcis, dulce", { overrides: { adverb: ["dulce"] } });

    expect(listForms(adjective, "adverb comparative")).toBe("dulcius");
  });

  test("with an unknown tag are rejected", () => {
    expect(() => inflectLexeme({ ...rex, overrides: { "genitiv plural": [] } })).toThrow(
      '"rēx" [rēx, rēgis]: Unknown tag "genitiv" in "genitiv plural"'
    );
  });
});

test("generates nothing besides listed forms", () => {
  const noun = createNoun("Argō", "feminine", {
    forms: { "nominative singular": ["Argō"], "genitive singular": ["Argūs"] },
  });

  expect(listForms(noun)).toBe("Argō, Argūs");
});

test("reads the parts of an uninflected word as alternative spellings", () => {
  expect(inflectLexeme(createLexeme("preposition", "ā, ab"))).toEqual([
    { tags: [], key: "", spellings: ["ā", "ab"], stem: "ā", ending: "" },
  ]);
});

test("rejects a principal part with a combining macron", () => {
  expect(() => inflectLexeme(createLexeme("adverb", "no\u0304n"))).toThrow(
    "must consist of letters with precomposed macra"
  );
});

test("parses a form key back into tags", () => {
  expect(parseTags("futurePerfect-indicative-third")).toEqual([
    "futurePerfect",
    "indicative",
    "third",
  ]);
});
