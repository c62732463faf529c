import { createLexeme, listForms, listSpellings } from "./lexemes";

test.each([
  ["ego", "singular", "ego, meī, mihi, mē, mē"],
  ["vōs", "plural", "vōs, vestrī, vōbīs, vōs, vōbīs"],
  ["sē", "plural", "suī, sibi, sē, sē"],
  ["is, ea, id", "singular masculine", "is, eius, eī, eum, eō"],
  ["hic, haec, hoc", "singular feminine", "haec, huius, huic, hanc, hāc"],
  ["ille, illa, illud", "singular neuter", "illud, illīus, illī, illud, illō"],
  ["iste, ista, istud", "accusative plural", "istōs, istās, ista"],
  ["ipse, ipsa, ipsum", "nominative singular", "ipse, ipsa, ipsum"],
  ["īdem, eadem, idem", "accusative singular", "eundem, eandem, idem"],
  ["quī, quae, quod", "plural neuter", "quae, quōrum, quibus, quae, quibus"],
  ["quis, quid", "accusative", "quem, quid"],
  ["quis, qua, quid", "nominative singular", "quis, qua, quid"],
  ["aliquis, aliquid", "nominative plural", "aliquī, aliquae, aliqua"],
  ["quīdam, quaedam, quoddam", "genitive plural", "quōrundam, quārundam, quōrundam"],
  ["quisque, quaeque, quidque", "ablative singular", "quōque, quāque, quōque"],
  ["quisquam, quicquam", "accusative", "quemquam, quicquam"],
  ["quisquam, quidquam", "accusative", "quemquam, quidquam"],
  ["quisquis, quidquid", "masculine", "quisquis, quōquō"],
  ["quīcumque, quaecumque, quodcumque", "dative masculine", "cuicumque, quibuscumque"],
  ["quīvīs, quaevīs, quodvīs", "accusative singular", "quemvīs, quamvīs, quodvīs"],
  ["quīlibet, quaelibet, quodlibet", "genitive singular neuter", "cuiuslibet"],
  ["quisnam, quidnam", "nominative singular", "quisnam, quaenam, quidnam"],
  ["quispiam, quidpiam", "dative singular masculine", "cuipiam"],
  ["ūnusquisque", "dative singular masculine", "ūnīcuique"],
  [
    "uterque, utraque, utrumque",
    "singular masculine",
    "uterque, utrīusque, utrīque, utrumque, utrōque",
  ],
  ["plērīque, plēraeque, plēraque", "accusative", "plērōsque, plērāsque, plēraque"],
  ["nēmō", "singular", "nēmō, nūllīus, nēminī, nēminem, nūllō"],
  ["nihil", "singular", "nihil, nihil"],
  ["tālis, tāle", "nominative plural", "tālēs, tālēs, tālia"],
])("declines the pronoun %s in the %s", (parts, tags, expected) => {
  expect(listForms(createLexeme("pronoun", parts), tags)).toBe(expected);
});

test.each([
  ["ego", "ablative", ["mē", "mēcum"]],
  ["nōs", "ablative", ["nōbīs", "nōbīscum"]],
  ["quī, quae, quod", "ablative singular feminine", ["quā", "quācum"]],
])("lists the form of %s with -cum under the %s", (parts, tags, expected) => {
  expect(listSpellings(createLexeme("pronoun", parts), tags)).toEqual(expected);
});

test.each([
  ["ūnus, ūna, ūnum", "feminine", "ūna, ūnīus, ūnī, ūnam, ūnā"],
  ["duo, duae, duo", "dative", "duōbus, duābus, duōbus"],
  ["ambō, ambae, ambō", "accusative", "ambōs, ambās, ambō"],
  ["trēs, tria", "neuter", "tria, trium, tribus, tria, tribus"],
  ["mīlle", "", "mīlle, mīlia, mīlium, mīlibus, mīlia, mīlibus"],
  ["ducentī, ducentae, ducenta", "accusative", "ducentōs, ducentās, ducenta"],
  ["quārtus, quārta, quārtum", "comparative", ""],
  ["decem", "", "decem"],
])("declines the numeral %s (%s)", (parts, tags, expected) => {
  expect(listForms(createLexeme("numeral", parts), tags)).toBe(expected);
});
