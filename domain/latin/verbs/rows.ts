/** Row builders for the notation of table.ts. */
import { FIRST_SECOND_ROWS } from "../adjectives/tables";
import { stripMacra } from "../spelling";
import { createGenderTable, createTaggedTable, mapEndings, type Table } from "../table";

/** The forms of the present stem that are declined. */
export type NominalTables = {
  readonly participle: Table;
  readonly gerund: Table;
  readonly gerundive: Table;
};

/** The last vowel of a tense sign is short before final -m, -r, -t and before -nt. */
function shortenSign(sign: string): string {
  return sign.replace(/[āēī]-?$/, stripMacra);
}

/** `sign` is everything between stem and personal ending: "ābā" yields ābam, ābās, ābat. */
export function createActiveRow(sign: string): string {
  const short = shortenSign(sign);
  return `${short}m ${sign}s ${short}t | ${sign}mus ${sign}tis ${short}nt`;
}

export function createPassiveRow(sign: string): string {
  const short = shortenSign(sign);
  return `${short}r ${sign}ris/${sign}re ${sign}tur | ${sign}mur ${sign}minī ${short}ntur`;
}

export function prefixRow(prefix: string, row: string): string {
  return mapEndings({ row }, (ending) => prefix + ending).row;
}

export function createNominalTables(nominative: string, participleSign: string): NominalTables {
  const addSign = (row: string): string => prefixRow(participleSign, row);
  const masculine = `${nominative} ${addSign("is ī em e/ī")} ${nominative} | ${addSign("ēs ium ibus ēs/īs ibus ēs")}`;
  const neuterSingular = `${nominative} ${addSign("is ī")} ${nominative} ${addSign("e/ī")} ${nominative}`;
  const neuter = `${neuterSingular} | ${addSign("ia ium ibus ia ibus ia")}`;
  const addGerundSign = (ending: string): string => participleSign.replace("nt", "nd") + ending;
  const gerundRows = {
    "gerund genitive": "ī",
    "gerund dative": "ō",
    "gerund accusative": "um",
    "gerund ablative": "ō",
  };
  return {
    participle: createGenderTable({ masculine, feminine: masculine, neuter }, [
      "present",
      "participle",
      "active",
    ]),
    gerund: createTaggedTable(mapEndings(gerundRows, addGerundSign)),
    gerundive: createGenderTable(mapEndings(FIRST_SECOND_ROWS, addGerundSign), ["gerundive"]),
  };
}
