import { inflectLexeme } from "..";
import { createLexeme, createNoun, listForms, listSpellings } from "./lexemes";

describe("declensions", () => {
  test.each([
    ["rosa, rosae", "feminine", "rosa, rosae, rosae, rosam, rosā, rosa"],
    ["amīcus, amīcī", "masculine", "amīcus, amīcī, amīcō, amīcum, amīcō, amīce"],
    ["ager, agrī", "masculine", "ager, agrī, agrō, agrum, agrō, ager"],
    ["vir, virī", "masculine", "vir, virī, virō, virum, virō, vir"],
    ["dōnum, dōnī", "neuter", "dōnum, dōnī, dōnō, dōnum, dōnō, dōnum"],
    ["vulgus, vulgī", "neuter", "vulgus, vulgī, vulgō, vulgus, vulgō, vulgus"],
    ["rēx, rēgis", "masculine", "rēx, rēgis, rēgī, rēgem, rēge, rēx"],
    ["iter, itineris", "neuter", "iter, itineris, itinerī, iter, itinere, iter"],
    ["turris, turris", "feminine", "turris, turris, turrī, turrim, turrī, turris"],
    ["mare, maris", "neuter", "mare, maris, marī, mare, marī, mare"],
    ["vīs", "feminine", "vīs, vim, vī, vīs"],
    ["manus, manūs", "feminine", "manus, manūs, manuī, manum, manū, manus"],
    ["cornū, cornūs", "neuter", "cornū, cornūs, cornū, cornū, cornū, cornū"],
    ["domus, domūs", "feminine", "domus, domūs, domuī, domum, domō, domus, domī"],
    ["rēs, reī", "feminine", "rēs, reī, reī, rem, rē, rēs"],
    ["diēs, diēī", "masculine", "diēs, diēī, diēī, diem, diē, diēs"],
  ] as const)("declines the singular of %s", (parts, gender, expected) => {
    expect(listForms(createNoun(parts, gender), "singular")).toBe(expected);
  });

  test.each([
    ["rosa, rosae", "feminine", "rosae, rosārum, rosīs, rosās, rosīs, rosae"],
    ["dea, deae", "feminine", "deae, deārum, deābus, deās, deābus, deae"],
    ["puer, puerī", "masculine", "puerī, puerōrum, puerīs, puerōs, puerīs, puerī"],
    ["locus, locī", "masculine", "loca, locōrum, locīs, loca, locīs, loca"],
    ["rēx, rēgis", "masculine", "rēgēs, rēgum, rēgibus, rēgēs, rēgibus, rēgēs"],
    ["mare, maris", "neuter", "maria, marium, maribus, maria, maribus, maria"],
    ["os, ossis", "neuter", "ossa, ossium, ossibus, ossa, ossibus, ossa"],
    ["bōs, bovis", "common", "bovēs, boum, bōbus, bovēs, bōbus, bovēs"],
    ["vīs", "feminine", "vīrēs, vīrium, vīribus, vīrēs, vīribus, vīrēs"],
    ["manus, manūs", "feminine", "manūs, manuum, manibus, manūs, manibus, manūs"],
    ["rēs, reī", "feminine", "rēs, rērum, rēbus, rēs, rēbus, rēs"],
    ["spēs, speī", "feminine", "spēs, spēs, spēs"],
  ] as const)("declines the plural of %s", (parts, gender, expected) => {
    expect(listForms(createNoun(parts, gender), "plural")).toBe(expected);
  });
});

describe("i-stems", () => {
  test.each([
    ["urbs, urbis", "urbium"],
    ["cīvis, cīvis", "cīvium"],
    ["nūbēs, nūbis", "nūbium"],
    ["mūs, mūris", "mūrium"],
    ["pater, patris", "patrum"],
    ["canis, canis", "canum"],
    ["mīles, mīlitis", "mīlitum"],
  ])("infers the genitive plural of %s", (parts, expected) => {
    expect(listForms(createNoun(parts, "common"), "genitive plural")).toBe(expected);
  });

  test("lets a flag correct the inference", () => {
    const noun = createNoun("Arpīnās, Arpīnātis", "common", { flags: ["mixedIStem"] });

    expect(listForms(noun, "genitive plural")).toBe("Arpīnātium");
  });

  test("lists the accusative plural in -īs as a variant", () => {
    expect(listSpellings(createNoun("urbs, urbis", "feminine"), "accusative plural")).toEqual([
      "urbēs",
      "urbīs",
    ]);
  });
});

describe("vocative and locative", () => {
  test.each([
    ["properNoun", "Cornēlius, Cornēliī", "Cornēlī"],
    ["properNoun", "Gāius, Gāī", "Gāī"],
    ["properNoun", "Orpheus, Orpheī", "Orpheu"],
    ["properNoun", "Aenēās, Aenēae", "Aenēā"],
    ["properNoun", "Iuppiter, Iovis", "Iuppiter"],
    ["noun", "fīlius, fīliī", "fīlī"],
    ["noun", "deus, deī", "deus"],
    ["noun", "gladius, gladiī", ""],
  ] as const)("forms the vocative singular of the %s %s", (pos, parts, expected) => {
    expect(listForms(createNoun(parts, "masculine", { pos }), "vocative singular")).toBe(expected);
  });

  test.each([
    ["Capua, Capuae", "Capuae"],
    ["Corinthus, Corinthī", "Corinthī"],
    ["Carthāgō, Carthāginis", "Carthāginī"],
    ["Athēnae, Athēnārum", "Athēnīs"],
  ])("forms the locative of %s", (parts, expected) => {
    expect(
      listForms(
        createNoun(parts, "feminine", { pos: "properNoun", flags: ["locative"] }),
        "locative"
      )
    ).toBe(expected);
  });

  test("gives other nouns no locative", () => {
    expect(listForms(createNoun("vīlla, vīllae", "feminine"), "locative")).toBe("");
  });
});

describe("number", () => {
  test("infers a plural-only noun from its genitive", () => {
    expect(listForms(createNoun("moenia, moenium", "neuter"))).toBe(
      "moenia, moenium, moenibus, moenia, moenibus, moenia"
    );
  });

  test("omits the plural of a singular-only noun", () => {
    expect(
      listForms(
        createNoun("iūstitia, iūstitiae", "feminine", { flags: ["singularOnly"] }),
        "plural"
      )
    ).toBe("");
  });

  test("omits the plural of a proper noun", () => {
    expect(
      listForms(createNoun("Mārcus, Mārcī", "masculine", { pos: "properNoun" }), "plural")
    ).toBe("");
  });

  test("keeps the plural of a proper noun with hasPlural", () => {
    const noun = createNoun("Gallus, Gallī", "masculine", {
      pos: "properNoun",
      flags: ["hasPlural"],
    });

    expect(listForms(noun, "genitive plural")).toBe("Gallōrum");
  });
});

describe("special entries", () => {
  test("gives an indeclinable neuter a nominative and an accusative", () => {
    expect(inflectLexeme(createNoun("fās", "neuter")).map((form) => form.key)).toEqual([
      "nominative-singular",
      "accusative-singular",
    ]);
  });

  test.each([
    ["rēs pūblica, reī pūblicae", "rē pūblicā"],
    ["rēs familiāris, reī familiāris", "rē familiārī"],
    ["māter familiās, mātris familiās", "mātre familiās"],
  ])("declines the phrase %s", (parts, expected) => {
    expect(listForms(createNoun(parts, "feminine"), "ablative singular")).toBe(expected);
  });
});

describe("errors", () => {
  test("names the word whose parts differ in a macron", () => {
    expect(() => inflectLexeme(createNoun("amīcus, amicī", "masculine"))).toThrow(
      'Cannot inflect noun "amīcus" [amīcus, amicī]: nominative and genitive fit no declension'
    );
  });

  test("rejects a gender that contradicts the declension", () => {
    expect(() => inflectLexeme(createNoun("dōnum, dōnī", "masculine"))).toThrow(
      'gender "masculine" does not fit class noun-2-um'
    );
  });

  test("rejects a noun without a gender", () => {
    expect(() => inflectLexeme(createLexeme("noun", "rosa, rosae"))).toThrow(
      "a noun requires a gender"
    );
  });
});
