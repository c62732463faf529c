import { findForm, inflectLexeme, matchesForm } from "..";
import { createVerb, listForms, listSpellings } from "./lexemes";

const AMARE = "amāre, amō, amāvī, amātum";
const MONERE = "monēre, moneō, monuī, monitum";
const AGERE = "agere, agō, ēgī, āctum";
const CAPERE = "capere, capiō, cēpī, captum";
const AUDIRE = "audīre, audiō, audīvī, audītum";

describe("regular conjugations", () => {
  test.each([
    [AMARE, "present indicative active", "amō, amās, amat, amāmus, amātis, amant"],
    [MONERE, "present indicative active", "moneō, monēs, monet, monēmus, monētis, monent"],
    [AGERE, "present indicative active", "agō, agis, agit, agimus, agitis, agunt"],
    [CAPERE, "present indicative active", "capiō, capis, capit, capimus, capitis, capiunt"],
    [AUDIRE, "present indicative active", "audiō, audīs, audit, audīmus, audītis, audiunt"],
    [
      CAPERE,
      "present indicative passive",
      "capior, caperis, capitur, capimur, capiminī, capiuntur",
    ],
    [AUDIRE, "imperfect indicative active singular", "audiēbam, audiēbās, audiēbat"],
    [AMARE, "future indicative passive singular", "amābor, amāberis, amābitur"],
    [AGERE, "future indicative active", "agam, agēs, aget, agēmus, agētis, agent"],
    [AMARE, "present subjunctive passive", "amer, amēris, amētur, amēmur, amēminī, amentur"],
    [CAPERE, "imperfect subjunctive active singular", "caperem, caperēs, caperet"],
    [AGERE, "perfect indicative active", "ēgī, ēgistī, ēgit, ēgimus, ēgistis, ēgērunt"],
    [AGERE, "pluperfect indicative active singular", "ēgeram, ēgerās, ēgerat"],
    [AGERE, "futurePerfect indicative active singular", "ēgerō, ēgeris, ēgerit"],
    [AGERE, "perfect subjunctive active singular", "ēgerim, ēgeris, ēgerit"],
    [AGERE, "pluperfect subjunctive active plural", "ēgissēmus, ēgissētis, ēgissent"],
    [AGERE, "perfect indicative passive third plural", "āctī sunt, āctae sunt, ācta sunt"],
    [AMARE, "pluperfect subjunctive passive first singular", "amātus essem, amāta essem"],
    [CAPERE, "present imperative active", "cape, capite"],
    [AGERE, "future imperative", "agitō, agitō, agitōte, aguntō"],
    [AMARE, "infinitive active", "amāre, amāvisse, amātūrum esse"],
    [AGERE, "infinitive passive", "agī, āctum esse, āctum īrī"],
    [AUDIRE, "participle genitive plural feminine", "audītārum, audientium, audītūrārum"],
    [AMARE, "present participle singular neuter", "amāns, amantis, amantī, amāns, amante, amāns"],
    [CAPERE, "gerund", "capiendī, capiendō, capiendum, capiendō"],
    [MONERE, "gerundive nominative singular", "monendus, monenda, monendum"],
    [AUDIRE, "supine", "audītum, audītū"],
  ])("conjugates %s in the %s", (parts, tags, expected) => {
    expect(listForms(createVerb(parts), tags)).toBe(expected);
  });
});

describe("variants", () => {
  test.each([
    [AMARE, "perfect indicative active third plural", ["amāvērunt", "amāvēre", "amārunt"]],
    [AMARE, "perfect infinitive active", ["amāvisse", "amāsse"]],
    [AMARE, "future indicative passive second singular", ["amāberis", "amābere"]],
    [AUDIRE, "perfect infinitive active", ["audīvisse", "audīsse", "audiisse"]],
    [
      "petere, petō, petīvī, petītum",
      "perfect indicative active third singular",
      ["petīvit", "petiit"],
    ],
    ["nōscere, nōscō, nōvī, nōtum", "perfect infinitive active", ["nōvisse", "nōsse"]],
    ["lavāre, lavō, lāvī, lautum", "perfect infinitive active", ["lāvisse"]],
    ["servāre, servō, servāvī, servātum", "perfect infinitive active", ["servāvisse", "servāsse"]],
    [AMARE, "present indicative passive second singular", ["amāris"]],
  ])("lists the spellings of %s in the %s", (parts, tags, expected) => {
    expect(listSpellings(createVerb(parts), tags)).toEqual(expected);
  });
});

describe("deponents", () => {
  test.each([
    ["hortārī, hortor, hortātus sum", "present indicative singular", "hortor, hortāris, hortātur"],
    ["sequī, sequor, secūtus sum", "imperative", "sequere, sequiminī"],
    ["sequī, sequor, secūtus sum", "infinitive", "sequī, secūtum esse, secūtūrum esse"],
    [
      "morī, morior, mortuus sum",
      "participle nominative singular masculine",
      "mortuus, moriēns, moritūrus",
    ],
    ["orīrī, orior, ortus sum", "present indicative third", "oritur, oriuntur"],
    ["adorīrī, adorior, adortus sum", "present indicative third", "adorītur, adoriuntur"],
    ["audēre, audeō, ausus sum", "infinitive", "audēre, ausum esse, ausūrum esse"],
    ["revertī, revertor, revertī", "infinitive", "revertisse, revertī"],
  ])("conjugates %s in the %s", (parts, tags, expected) => {
    expect(listForms(createVerb(parts), tags)).toBe(expected);
  });
});

describe("a deponent with an active perfect", () => {
  const reverti = createVerb("revertī, revertor, revertī, reversum");

  test("has the compound perfect as a variant", () => {
    expect(listSpellings(reverti, "perfect indicative first singular")).toEqual([
      "revertī",
      "reversus sum",
      "reversa sum",
    ]);
  });

  test("accepts the auxiliary before the participle", () => {
    const form = findForm(reverti, ["perfect", "indicative", "third", "singular"])!;

    expect(matchesForm("est reversus", form)).toBe(true);
  });
});

describe("missing forms", () => {
  const venire = createVerb("venīre, veniō, vēnī, ventum", { flags: ["intransitive"] });

  test("gives an intransitive verb no personal passive such as venīmur", () => {
    expect(listForms(venire, "present indicative passive")).toBe("venītur");
  });

  test("gives an intransitive verb a neuter compound passive only", () => {
    expect(listSpellings(venire, "perfect infinitive passive")).toEqual(["ventum esse"]);
  });

  test("gives an intransitive verb a neuter gerundive only", () => {
    expect(listForms(venire, "gerundive nominative")).toBe("veniendum");
  });

  test("keeps only the third person of the passive with thirdPersonPassive", () => {
    const bibere = createVerb("bibere, bibō, bibī", { flags: ["thirdPersonPassive"] });

    expect(listForms(bibere, "present indicative singular")).toBe("bibō, bibis, bibit, bibitur");
  });

  test("keeps only the third person with thirdPersonOnly", () => {
    const accidere = createVerb("accidere, accidō, accidī", { flags: ["thirdPersonOnly"] });

    expect(listForms(accidere, "present indicative active")).toBe("accidit, accidunt");
  });

  test("omits every passive with noPassive", () => {
    expect(
      listForms(
        createVerb("placēre, placeō, placuī, placitum", { flags: ["noPassive"] }),
        "passive"
      )
    ).toBe("");
  });

  test("omits the imperative with noImperative", () => {
    expect(
      listForms(
        createVerb("dēbēre, dēbeō, dēbuī, dēbitum", { flags: ["noImperative"] }),
        "imperative"
      )
    ).toBe("");
  });

  test.each([
    ["timēre, timeō, timuī", "timēre, timuisse, timērī"],
    ["ferīre, feriō, -, -", "ferīre, ferīrī"],
    ["carēre, careō, caruī, caritūrus", "carēre, caruisse, caritūrum esse"],
  ])("builds only on the stems of %s", (parts, expected) => {
    expect(listForms(createVerb(parts), "infinitive")).toBe(expected);
  });

  test("gives an impersonal verb the third person singular only", () => {
    expect(listForms(createVerb("licēre, licet, licuit"), "indicative")).toBe(
      "licet, licēbat, licēbit, licuit, licuerat, licuerit"
    );
  });
});

describe("errors", () => {
  test.each([
    ["amāre, ameō, amāvī, amātum", "infinitive and present fit no conjugation"],
    ["laudare, laudō, laudāvī, laudātum", "infinitive and present fit no conjugation"],
    ["cogere, cōgō, coēgī, coāctum", "infinitive and present fit no conjugation"],
    ["amāre, amō, amāvi, amātum", 'perfect "amāvi" must end in -ī or -us sum'],
    [
      "amāre, amō, amāvī, amātus",
      '"amātus" must be a supine in -um or a future participle in -ūrus',
    ],
  ])("rejects %s", (parts, expected) => {
    expect(() => inflectLexeme(createVerb(parts))).toThrow(expected);
  });
});
