import { createVerb, listForms, listSpellings } from "./lexemes";

const ESSE = "esse, sum, fuī, futūrus";
const IRE = "īre, eō, iī, itum";
const FERRE = "ferre, ferō, tulī, lātum";
const FACERE = "facere, faciō, fēcī, factum";

test.each([
  [ESSE, "sum, es, est, sumus, estis, sunt"],
  ["abesse, absum, āfuī", "absum, abes, abest, absumus, abestis, absunt"],
  ["posse, possum, potuī", "possum, potes, potest, possumus, potestis, possunt"],
  ["prōdesse, prōsum, prōfuī", "prōsum, prōdes, prōdest, prōsumus, prōdestis, prōsunt"],
  ["inesse, īnsum, īnfuī", "īnsum, ines, inest, īnsumus, inestis, īnsunt"],
  [IRE, "eō, īs, it, īmus, ītis, eunt"],
  ["nequīre, nequeō, nequīvī", "nequeō, nequīs, nequit, nequīmus, nequītis, nequeunt"],
  [FERRE, "ferō, fers, fert, ferimus, fertis, ferunt"],
  ["velle, volō, voluī", "volō, vīs, vult, volumus, vultis, volunt"],
  ["nōlle, nōlō, nōluī", "nōlō, nōn vīs, nōn vult, nōlumus, nōn vultis, nōlunt"],
  ["mālle, mālō, māluī", "mālō, māvīs, māvult, mālumus, māvultis, mālunt"],
  ["fierī, fīō, factus sum", "fīō, fīs, fit, fīmus, fītis, fīunt"],
  ["dare, dō, dedī, datum", "dō, dās, dat, damus, datis, dant"],
  ["inquit", "inquam, inquis, inquit, inquiunt"],
  ["aiō", "aiō, ais, ait, aiunt"],
  ["quaesō", "quaesō, quaesumus"],
  ["ōdisse, ōdī", ""],
])("conjugates the present of %s", (parts, expected) => {
  expect(listForms(createVerb(parts), "present indicative active")).toBe(expected);
});

test.each([
  [ESSE, "future indicative", "erō, eris, erit, erimus, eritis, erunt"],
  [ESSE, "subjunctive third plural", "sint, essent, fuerint, fuissent"],
  ["prōdesse, prōsum, prōfuī", "infinitive", "prōdesse, prōfuisse, prōfutūrum esse"],
  ["posse, possum, potuī", "imperfect first singular", "poteram, possem"],
  [IRE, "perfect indicative active", "iī, īstī, iit, iimus, īstis, iērunt"],
  [IRE, "present participle accusative singular", "euntem, euntem, iēns"],
  [IRE, "present indicative passive", "ītur"],
  ["adīre, adeō, adiī, aditum", "present indicative passive third", "adītur, adeuntur"],
  ["auferre, auferō, abstulī, ablātum", "present infinitive", "auferre, auferrī"],
  ["velle, volō, voluī", "subjunctive first singular", "velim, vellem, voluerim, voluissem"],
  [
    "circumdare, circumdō, circumdedī, circumdatum",
    "imperfect active third singular",
    "circumdabat, circumdaret",
  ],
  [FACERE, "present passive third singular", "fit, fīat"],
  [
    "cōnficere, cōnficiō, cōnfēcī, cōnfectum",
    "present passive third singular",
    "cōnficitur, cōnficiātur",
  ],
  ["meminisse, meminī", "imperative second", "mementō, mementōte"],
  [
    "coepisse, coepī, coeptum",
    "perfect indicative third singular",
    "coepit, coeptus est, coepta est, coeptum est",
  ],
])("conjugates %s in the %s", (parts, tags, expected) => {
  expect(listForms(createVerb(parts), tags)).toBe(expected);
});

test.each([
  ["dīcere, dīcō, dīxī, dictum", "dīc, dīcite"],
  ["ēdūcere, ēdūcō, ēdūxī, ēductum", "ēdūc, ēdūcite"],
  [FACERE, "fac, facite"],
  ["cōnficere, cōnficiō, cōnfēcī, cōnfectum", "cōnfice, cōnficite"],
  [FERRE, "fer, ferte"],
  ["nōlle, nōlō, nōluī", "nōlī, nōlīte"],
  ["salvēre", "salvē, salvēte"],
  ["scīre, sciō, scīvī, scītum", ""],
  ["posse, possum, potuī", ""],
])("forms the present imperative of %s", (parts, expected) => {
  expect(listForms(createVerb(parts), "present imperative active")).toBe(expected);
});

test("lists fore as a future infinitive of esse", () => {
  expect(listSpellings(createVerb(ESSE), "future infinitive")).toContain("fore");
});

test("lists -īvī as a variant of a perfect in -iī", () => {
  expect(listSpellings(createVerb(IRE), "perfect infinitive active")).toEqual([
    "īsse",
    "iisse",
    "īvisse",
  ]);
});
