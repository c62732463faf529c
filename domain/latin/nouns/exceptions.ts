import { createWordSet } from "../lexeme";
import type { FormTable } from "../types";

/** Case rows in the notation of table.ts, by lemma. */
export const IRREGULAR_NOUN_ROWS: ReadonlyMap<string, string> = new Map([
  ["vīs", "v-īs _ _ v-im v-ī v-īs | vīr-ēs vīr-ium vīr-ibus vīr-ēs/vīrīs vīr-ibus vīr-ēs"],
  [
    "domus",
    `dom-us dom-ūs dom-uī/domō dom-um dom-ō/domū dom-us dom-ī |
     dom-ūs dom-ōrum/domuum dom-ibus dom-ōs/domūs dom-ibus dom-ūs`,
  ],
  [
    "bōs",
    "bōs- bov-is bov-ī bov-em bov-e bōs- | bov-ēs bo-um bō-bus/būbus bov-ēs bō-bus/būbus bov-ēs",
  ],
  ["vās", "vās- vās-is vās-ī vās- vās-e vās- | vās-a vās-ōrum vās-īs vās-a vās-īs vās-a"],
  ["fors", "fors- _ _ _ fort-e |"],
  ["vicis", "_ vic-is _ vic-em vic-e | vic-ēs _ vic-ibus vic-ēs vic-ibus"],
]);

export const PURE_I_STEMS = createWordSet(
  "febris Neāpolis puppis secūris sitis Tiberis turris tussis Charybdis"
);

/** Parisyllabic, or with a stem in two consonants, and still with a genitive plural in -um. */
export const CONSONANT_STEMS = createWordSet(
  "accipiter canis frāter iuvenis māter pānis parēns pater sēdēs vātēs volucris"
);

/** With a stem in one consonant, and still with a genitive plural in -ium. */
export const MIXED_I_STEMS = createWordSet("dōs faux fraus līs mās mūs nix Quirīs Samnīs trabs");

export const SINGULAR_ONLY_NOUNS = createWordSet(`
  aethēr āēr argentum aurum caelum famēs ferrum fidēs humus lac merīdiēs nihilum pelagus perniciēs
  plēbs sanguis sitis tellūs vēr vesper vīrus vulgus
`);

export const NOUNS_WITH_LOCATIVE = createWordSet("humus Rōma rūs");

type EndingException = { readonly lemmas: ReadonlySet<string>; readonly endings: FormTable };

function createException(lemmas: string, endings: FormTable): EndingException {
  return { lemmas: createWordSet(lemmas), endings };
}

/** Endings that replace those of the word's class. An empty list marks an unattested form. */
export const ENDING_EXCEPTIONS: readonly EndingException[] = [
  createException("dea fīlia", {
    "dative plural": ["ābus", "īs"],
    "ablative plural": ["ābus", "īs"],
  }),
  createException("locus", {
    "nominative plural": ["a", "ī"],
    "accusative plural": ["a", "ōs"],
    "vocative plural": ["a", "ī"],
  }),
  createException("iocus", { "nominative plural": ["ī", "a"], "accusative plural": ["ōs", "a"] }),
  createException("dēnārius deus līberī nummus sēstertius", { "genitive plural": ["ōrum", "um"] }),
  createException("vesper", { "ablative singular": ["e", "ō"], "locative singular": ["ī"] }),
  createException("amnis avis cīvis classis fīnis ignis imber nāvis orbis", {
    "ablative singular": ["e", "ī"],
  }),
  createException("famēs", { "ablative singular": ["ē", "e"] }),
  createException("aethēr āēr", { "accusative singular": ["a", "em"] }),
  createException("nāvis", { "accusative singular": ["em", "im"] }),
  createException("febris puppis secūris turris", {
    "accusative singular": ["im", "em"],
    "ablative singular": ["ī", "e"],
  }),
  createException(
    `aetās calamitās cīvitās cupiditās hērēditās iūs laus palūs pānis parēns parentēs sēdēs
    tempestās ūtilitās vātēs voluptās`,
    {
      "genitive plural": ["um", "ium"],
    }
  ),
  createException("adulēscēns apis cliēns fraus īnfāns mēnsis serpēns", {
    "genitive plural": ["ium", "um"],
  }),
  createException("os", { "genitive plural": ["ium"] }),
  createException("aes cor fax lūx nex ōs pāx quiēs sāl sōl", { "genitive plural": [] }),
  createException("mel rūs tūs", {
    "genitive plural": [],
    "dative plural": [],
    "ablative plural": [],
  }),
  createException("arcus artus tribus", { "dative plural": ["ubus"], "ablative plural": ["ubus"] }),
  createException("lacus portus specus", {
    "dative plural": ["ibus", "ubus"],
    "ablative plural": ["ibus", "ubus"],
  }),
];

export const DEUS_FORMS: FormTable = {
  "vocative singular": ["deus"],
  "nominative plural": ["deī", "dī", "diī"],
  "dative plural": ["deīs", "dīs", "diīs"],
  "ablative plural": ["deīs", "dīs", "diīs"],
  "vocative plural": ["deī", "dī", "diī"],
};
