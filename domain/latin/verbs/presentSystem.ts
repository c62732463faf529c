import { memoize } from "@/domain/collections";

import { createTaggedTable, type Table } from "../table";
import type { RegularInflectionClass } from "../types";
import {
  createActiveRow,
  createNominalTables,
  createPassiveRow,
  prefixRow,
  type NominalTables,
} from "./rows";

/** What distinguishes one conjugation, in the notation of table.ts. */
export type Conjugation = {
  /** For an irregular verb, the class of its compounds. */
  readonly inflectionClass: RegularInflectionClass | "irregular";
  readonly deponentClass?: RegularInflectionClass;
  /** Restricts the stem where a misspelt regular verb (laudare) would pass as a compound. */
  readonly prefixPattern?: RegExp;
  /** What a regular perfect stem and supine stem add to the present stem. */
  readonly regularStemSuffixes?: { readonly perfect: string; readonly supine: string };
  readonly imperfectSign: string;
  /** The future in -ō, -is (amābō, erō) or in -am, -ēs (regam), and the letters before that. */
  readonly future: { readonly type: "ō" | "am"; readonly prefix: string };
  readonly subjunctiveSign: string;
  readonly imperfectSubjunctiveSign: string;
  readonly active: VoiceRows;
  readonly passive?: VoiceRows;
  /** The nominative singular and the oblique sign of the present participle. */
  readonly participle?: readonly [string, string];
};

export type VoiceRows = {
  readonly infinitive: string;
  readonly present: string;
  readonly imperative?: string;
  readonly futureImperative?: string;
};

type PresentSystem = NominalTables & { readonly active: Table; readonly passive: Table };

const NO_FORMS = "|";

const VOICE_ENDINGS = {
  active: {
    createRow: createActiveRow,
    ō: "ō is it | imus itis unt",
    am: "am ēs et | ēmus ētis ent",
  },
  passive: {
    createRow: createPassiveRow,
    ō: "or eris/ere itur | imur iminī untur",
    am: "ar ēris/ēre ētur | ēmur ēminī entur",
  },
};

function createVoiceTable(conjugation: Conjugation, voice: "active" | "passive"): Table {
  const rows = conjugation[voice];
  if (!rows) {
    return [];
  }
  const { createRow, [conjugation.future.type]: futureRow } = VOICE_ENDINGS[voice];
  return createTaggedTable({
    [`present indicative ${voice}`]: rows.present,
    [`imperfect indicative ${voice}`]: createRow(conjugation.imperfectSign),
    [`future indicative ${voice}`]: prefixRow(conjugation.future.prefix, futureRow),
    [`present subjunctive ${voice}`]: createRow(conjugation.subjunctiveSign),
    [`imperfect subjunctive ${voice}`]: createRow(conjugation.imperfectSubjunctiveSign),
    [`present imperative ${voice}`]: rows.imperative ?? NO_FORMS,
    [`future imperative ${voice}`]: rows.futureImperative ?? NO_FORMS,
    [`present infinitive ${voice}`]: rows.infinitive,
  });
}

/** Builds the tables on first use, so that importing the engine stays cheap. */
export const getPresentSystem = memoize((conjugation: Conjugation): PresentSystem => ({
  active: createVoiceTable(conjugation, "active"),
  passive: createVoiceTable(conjugation, "passive"),
  ...(conjugation.participle
    ? createNominalTables(...conjugation.participle)
    : { participle: [], gerund: [], gerundive: [] }),
}));
