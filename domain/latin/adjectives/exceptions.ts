import { createWordSet } from "../lexeme";
import type { FormTable } from "../types";

export const PRONOMINAL_ADJECTIVES = createWordSet(
  "alius alter alteruter neuter nōnnūllus nūllus sōlus tōtus ūllus ūnus uter"
);

/** Ablative singular in -e, genitive plural in -um. */
export const CONSONANT_STEMS = createWordSet(
  "caelebs compos dīves particeps pauper prīnceps senex sōspes superstes vetus"
);

/** Ablative singular in -ī, genitive plural in -um. */
export const CONSONANT_STEMS_WITH_I_ABLATIVE = createWordSet("immemor inops memor supplex vigil");

export const ADJECTIVES_WITHOUT_VOCATIVE = createWordSet(
  "quālis quantus suus tālis tantus tuus vester"
);

export const SUPERLATIVES_IN_LIMUS = createWordSet(
  "difficilis dissimilis facilis gracilis humilis similis"
);

/** Determiners, and positives whose degrees are words of their own (superior, suprēmus). */
export const UNGRADABLE_ADJECTIVES = createWordSet(`
  aliquantus cēterus cūnctus dexter exterus īnferus medius meus noster omnis posterus quālis quantus
  reliquus sinister superus suus tālis tantus tuus ūniversus vester
`);

export const ADJECTIVES_WITHOUT_COMPARATIVE = createWordSet(
  "falsus fīdus inclutus invictus invītus meritus novus sacer"
);

export const ADJECTIVES_WITHOUT_SUPERLATIVE = createWordSet(`
  adulēscēns agrestis alacer caecus diūturnus ingēns īnsignis longinquus propinquus prōnus salūtāris senex sērus
`);

/** Most adjectives in -bilis have no superlative; these do. */
export const SUPERLATIVES_IN_BILISSIMUS = createWordSet(
  "amābilis ignōbilis mōbilis nōbilis stabilis"
);

type DegreeStems = { readonly comparative?: string; readonly superlative: string };

export const IRREGULAR_DEGREE_STEMS: ReadonlyMap<string, DegreeStems> = new Map([
  ["bonus", { comparative: "mel", superlative: "optim" }],
  ["malus", { comparative: "pe", superlative: "pessim" }],
  ["magnus", { comparative: "ma", superlative: "maxim" }],
  ["parvus", { superlative: "minim" }],
  ["multus", { superlative: "plūrim" }],
  ["multī", { superlative: "plūrim" }],
  ["vetus", { comparative: "vetust", superlative: "veterrim" }],
]);

/** Adverbs in -ō instead of -ē. */
export const ADVERBS_IN_O = createWordSet(`
  citus continuus crēber falsus fortuītus imprōvīsus meritus mūtuus necessārius perpetuus rārus
  sēcrētus sēdulus sērius sērus subitus tūtus
`);

export const IRREGULAR_FORMS: ReadonlyMap<string, FormTable> = new Map<string, FormTable>([
  [
    "alius",
    {
      "genitive singular": ["alterīus", "alīus"],
      "nominative singular neuter": ["aliud"],
      "accusative singular neuter": ["aliud"],
    },
  ],
  ["ūnus", { plural: [] }],
  ["meus", { "vocative singular masculine": ["mī"] }],
  ["celer", { "genitive plural": ["celerium", "celerum"] }],
  ["volucer", { "genitive plural": ["volucrum", "volucrium"] }],
  ["audāx", { adverb: ["audācter", "audāciter"] }],
  ["bonus", { adverb: ["bene"] }],
  ["certus", { adverb: ["certē", "certō"] }],
  ["difficilis", { adverb: ["difficulter", "difficile", "difficiliter"] }],
  ["dūrus", { adverb: ["dūrē", "dūriter"] }],
  ["facilis", { adverb: ["facile"] }],
  ["falsus", { adverb: ["falsō", "falsē"] }],
  ["firmus", { adverb: ["firmē", "firmiter"] }],
  ["hūmānus", { adverb: ["hūmānē", "hūmāniter"] }],
  ["largus", { adverb: ["largē", "largiter"] }],
  ["magnus", { adverb: ["magnopere"], "adverb comparative": ["magis"] }],
  ["malus", { adverb: ["male"] }],
  ["manifēstus", { adverb: ["manifēstō", "manifēstē"] }],
  ["necessārius", { adverb: ["necessāriō", "necessāriē"] }],
  ["multus", { adverb: ["multum"] }],
  ["parvus", { adverb: ["parum", "paulum"] }],
  ["supplex", { adverb: ["suppliciter"] }],
  ["trīstis", { adverb: ["trīste"] }],
  ["tūtus", { adverb: ["tūtō", "tūtē"], "adverb superlative": ["tūtissimē", "tūtissimō"] }],
  ["validus", { adverb: ["validē", "valdē"] }],
  ["violentus", { adverb: ["violenter"] }],
]);
