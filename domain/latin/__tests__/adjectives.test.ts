import { inflectLexeme } from "..";
import { createAdjective, createLexeme, listForms, listSpellings } from "./lexemes";

describe("declension", () => {
  test.each([
    ["bonus, bona, bonum", "accusative plural", "bonōs, bonās, bona"],
    ["pulcher, pulchra, pulchrum", "dative singular", "pulchrō, pulchrae, pulchrō"],
    ["miser, misera, miserum", "vocative singular", "miser, misera, miserum"],
    ["meus, mea, meum", "vocative singular", "mī, mea, meum"],
    ["sōlus, sōla, sōlum", "genitive singular", "sōlīus, sōlīus, sōlīus"],
    ["uter, utra, utrum", "dative singular", "utrī, utrī, utrī"],
    ["alius, alia, aliud", "singular neuter", "aliud, alterīus, aliī, aliud, aliō"],
    ["ācer, ācris, ācre", "nominative singular", "ācer, ācris, ācre"],
    ["fortis, forte", "plural neuter", "fortia, fortium, fortibus, fortia, fortibus, fortia"],
    ["ingēns, ingentis", "accusative singular", "ingentem, ingentem, ingēns"],
    ["fēlīx, fēlīcis", "ablative singular", "fēlīcī, fēlīcī, fēlīcī"],
    ["vetus, veteris", "ablative singular", "vetere, vetere, vetere"],
    ["vetus, veteris", "nominative plural", "veterēs, veterēs, vetera"],
    ["memor, memoris", "ablative singular", "memorī, memorī, memorī"],
    ["memor, memoris", "nominative plural", "memorēs, memorēs"],
    ["prior, prius", "ablative singular", "priōre, priōre, priōre"],
    ["paucī, paucae, pauca", "nominative", "paucī, paucae, pauca"],
    ["complūrēs, complūra", "genitive neuter", "complūrium"],
  ])("declines %s in the %s", (parts, tags, expected) => {
    expect(listForms(createAdjective(parts), tags)).toBe(expected);
  });

  test("rejects parts with different stems", () => {
    expect(() => inflectLexeme(createAdjective("āter, atra, atrum"))).toThrow(
      "the parts fit no adjective declension"
    );
  });
});

describe("comparison", () => {
  test.each([
    ["longus, longa, longum", "longior, longior, longius"],
    ["pulcher, pulchra, pulchrum", "pulchrior, pulchrior, pulchrius"],
    ["antīquus, antīqua, antīquum", "antīquior, antīquior, antīquius"],
    ["bonus, bona, bonum", "melior, melior, melius"],
    ["magnus, magna, magnum", "maior, maior, maius"],
    ["parvus, parva, parvum", "minor, minor, minus"],
    ["multus, multa, multum", "plūs"],
    ["novus, nova, novum", ""],
  ])("forms the comparative of %s", (parts, expected) => {
    expect(listForms(createAdjective(parts), "comparative nominative singular")).toBe(expected);
  });

  test.each([
    ["longus, longa, longum", "longissimus"],
    ["ācer, ācris, ācre", "ācerrimus"],
    ["difficilis, difficile", "difficillimus"],
    ["ūtilis, ūtile", "ūtilissimus"],
    ["magnificus, magnifica, magnificum", "magnificentissimus"],
    ["malus, mala, malum", "pessimus"],
    ["vetus, veteris", "veterrimus"],
  ])("forms the superlative of %s", (parts, expected) => {
    expect(listForms(createAdjective(parts), "superlative nominative singular masculine")).toBe(
      expected
    );
  });

  test.each([
    "idōneus, idōnea, idōneum",
    "dubius, dubia, dubium",
    "noster, nostra, nostrum",
    "tōtus, tōta, tōtum",
    "Rōmānus, Rōmāna, Rōmānum",
    "optimus, optima, optimum",
    "melior, melius",
    "omnis, omne",
  ])("does not compare %s", (parts) => {
    expect(listForms(createAdjective(parts), "comparative")).toBe("");
  });

  test("does not compare an adjective with noComparison", () => {
    expect(
      listForms(createAdjective("vīvus, vīva, vīvum", { flags: ["noComparison"] }), "superlative")
    ).toBe("");
  });
});

describe("adverbs", () => {
  test.each([
    ["longus, longa, longum", ["longē", "longius", "longissimē"]],
    ["celer, celeris, celere", ["celeriter", "celerius", "celerrimē"]],
    ["fortis, forte", ["fortiter", "fortius", "fortissimē"]],
    ["prūdēns, prūdentis", ["prūdenter", "prūdentius", "prūdentissimē"]],
    ["audāx, audācis", ["audācter", "audācius", "audācissimē"]],
    ["facilis, facile", ["facile", "facilius", "facillimē"]],
    ["rārus, rāra, rārum", ["rārō", "rārius", "rārissimē"]],
    ["bonus, bona, bonum", ["bene", "melius", "optimē"]],
    ["magnus, magna, magnum", ["magnopere", "magis", "maximē"]],
    ["pauper, pauperis", []],
  ])("derives the adverbs of %s", (parts, expected) => {
    const adverbs = inflectLexeme(createAdjective(parts)).filter((form) =>
      form.tags.includes("adverb")
    );

    expect(adverbs.map((form) => form.spellings[0])).toEqual(expected);
  });

  test("derives none with noAdverb", () => {
    expect(
      listForms(createAdjective("niger, nigra, nigrum", { flags: ["noAdverb"] }), "adverb")
    ).toBe("");
  });

  test("skips a missing degree of an adverb", () => {
    expect(
      inflectLexeme(createLexeme("adverb", "nūper, -, nūperrimē")).map((form) => form.key)
    ).toEqual(["", "superlative"]);
  });

  test("reads the three parts of an adverb as its degrees", () => {
    expect(listForms(createLexeme("adverb", "diū, diūtius, diūtissimē"), "comparative")).toBe(
      "diūtius"
    );
  });
});

test("lists both superlatives of mātūrus", () => {
  expect(listSpellings(createAdjective("mātūrus, mātūra, mātūrum"), "adverb superlative")).toEqual([
    "mātūrissimē",
    "mātūrrimē",
  ]);
});
