import { createWordSet } from "../lexeme";
import type { FormTable } from "../types";
import { INFINITIVE_ENDINGS } from "./supineSystem";

export const VERBS_WITHOUT_PASSIVE = createWordSet("nequīre perīre quīre vēnīre");

/** Every other compound of īre is intransitive. */
export const TRANSITIVE_IRE_PREFIXES = createWordSet(
  "ad ante circu circum in ob praeter sub trāns"
);

/** They govern the ablative and still have a personal gerundive. */
export const DEPONENTS_WITH_GERUNDIVE = createWordSet("abūtī fruī fungī potīrī ūtī vēscī");

/** Stems before -ūrus that differ from the supine stem, by infinitive. */
export const FUTURE_STEMS: ReadonlyMap<string, string> = new Map([
  ["fruī", "fruit"],
  ["iuvāre", "iuvāt"],
  ["lavāre", "lavāt"],
  ["morī", "morit"],
  ["nāscī", "nāscit"],
  ["orīrī", "orit"],
  ["parere", "parit"],
  ["ruere", "ruit"],
  ["secāre", "secāt"],
  ["sonāre", "sonāt"],
]);

const ESSE_FORMS: FormTable = {
  "imperfect subjunctive active first singular": ["essem", "forem"],
  "imperfect subjunctive active second singular": ["essēs", "forēs"],
  "imperfect subjunctive active third singular": ["esset", "foret"],
  "imperfect subjunctive active third plural": ["essent", "forent"],
  "future infinitive active": [
    ...INFINITIVE_ENDINGS.map((ending) => `futūr${ending} esse`),
    "fore",
  ],
};

/** orīrī and its compounds except adorīrī follow the 3rd conjugation in part. */
function createOririForms(stem: string): FormTable {
  return {
    "present indicative passive second singular": [`${stem}eris`],
    "present indicative passive third singular": [`${stem}itur`],
    "present indicative passive first plural": [`${stem}imur`],
    "present indicative passive second plural": [`${stem}iminī`],
    "present imperative passive second singular": [`${stem}ere`],
    "present imperative passive second plural": [`${stem}iminī`],
    "imperfect subjunctive passive third singular": [`${stem}īrētur`, `${stem}erētur`],
    "imperfect subjunctive passive third plural": [`${stem}īrentur`, `${stem}erentur`],
  };
}

/** Returns the single forms in which a verb deviates from its conjugation. */
export function findIrregularForms(infinitive: string, presentStem: string): FormTable | undefined {
  if (/(dīc|dūc|fac)ere$/.test(infinitive)) {
    const isCompound = presentStem.length > 3;
    const spellings = isCompound ? [presentStem, `${presentStem}e`] : [presentStem];
    return { "present imperative active second singular": spellings };
  }
  if (/^(co|ex|ob)?orīrī$/.test(infinitive)) {
    return createOririForms(presentStem);
  }
  switch (infinitive) {
    case "esse":
      return ESSE_FORMS;
    case "dare":
      return { "present passive first singular": [] };
    case "scīre":
    case "nescīre":
      return { "present imperative": [] };
    case "velle":
    case "nōlle":
      return { gerund: [], gerundive: [] };
    case "quīre":
    case "nequīre":
    case "solēre":
      return {
        imperative: [],
        gerund: [],
        gerundive: [],
        supine: [],
        "future participle": [],
        "future infinitive": [],
      };
    case "fierī":
      return { supine: [], "future participle": [], "future infinitive": [] };
    case "morī":
    case "nāscī":
      return { supine: [] };
    case "fārī":
      return { "present first singular": [], "present subjunctive": [] };
    case "rērī":
      return { imperative: [], "present participle": [], gerund: [], gerundive: [], supine: [] };
    default:
      return undefined;
  }
}
