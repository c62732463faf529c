import {
  createGenderTable,
  createTaggedTable,
  mapEndings,
  type GenderRows,
  type Table,
} from "../table";
import type { RegularInflectionClass } from "../types";

export type AdjectiveClass = Extract<RegularInflectionClass, `adjective-${string}`>;

export const FIRST_SECOND_ROWS = {
  masculine: "us ī ō um ō e | ī ōrum īs ōs īs ī",
  feminine: "a ae ae am ā a | ae ārum īs ās īs ae",
  neuter: "um ī ō um ō um | a ōrum īs a īs a",
};

/** The endings of minor; every other comparative puts i before them. */
const MINOR_ROWS = {
  masculine: "or ōris ōrī ōrem ōre or | ōrēs ōrum ōribus ōrēs ōribus ōrēs",
  feminine: "or ōris ōrī ōrem ōre or | ōrēs ōrum ōribus ōrēs ōribus ōrēs",
  neuter: "us ōris ōrī us ōre us | ōra ōrum ōribus ōra ōribus ōra",
};

export const PLUS_ROWS = {
  masculine: "| plūr-ēs plūr-ium plūr-ibus plūr-ēs/plūrīs plūr-ibus",
  feminine: "| plūr-ēs plūr-ium plūr-ibus plūr-ēs/plūrīs plūr-ibus",
  neuter: "plūs- plūr-is _ plūs- | plūr-a plūr-ium plūr-ibus plūr-a plūr-ibus",
};

/** Genitive in -īus and dative in -ī, with the given nominative singular endings. */
export function createPronominalRows(masculine: string, neuter: string): GenderRows {
  return {
    masculine: `${masculine} īus ī um ō | ī ōrum īs ōs īs`,
    feminine: "a īus ī am ā | ae ārum īs ās īs",
    neuter: `${neuter} īus ī ${neuter} ō | a ōrum īs a īs`,
  };
}

export const ADJECTIVE_TABLES: Readonly<Record<AdjectiveClass, Table>> = {
  "adjective-1-2": createGenderTable(FIRST_SECOND_ROWS),
  "adjective-1-2-er": createGenderTable({
    ...FIRST_SECOND_ROWS,
    masculine: "* ī ō um ō * | ī ōrum īs ōs īs ī",
  }),
  "adjective-3": createGenderTable({
    masculine: "* is ī em ī * | ēs ium ibus ēs/īs ibus ēs",
    feminine: "is is ī em ī is | ēs ium ibus ēs/īs ibus ēs",
    neuter: "e is ī e ī e | ia ium ibus ia ibus ia",
  }),
  "adjective-3-consonant": createGenderTable({
    masculine: "* is ī em e * | ēs um ibus ēs ibus ēs",
    feminine: "* is ī em e * | ēs um ibus ēs ibus ēs",
    neuter: "* is ī * e * | a um ibus a ibus a",
  }),
  "adjective-pronominal": createGenderTable(createPronominalRows("*", "um")),
  "adjective-comparative": createGenderTable(MINOR_ROWS),
};

export const ONE_ENDING_TABLE = createGenderTable({
  masculine: "* is ī em ī * | ēs ium ibus ēs/īs ibus ēs",
  feminine: "* is ī em ī * | ēs ium ibus ēs/īs ibus ēs",
  neuter: "* is ī * ī * | ia ium ibus ia ibus ia",
});

export const COMPARATIVE_TABLE: Table = [
  ...createGenderTable(
    mapEndings(MINOR_ROWS, (ending) => `i${ending}`),
    ["comparative"]
  ),
  ...createTaggedTable({ "adverb comparative": "ius" }),
];

export const MINOR_TABLE: Table = [
  ...createGenderTable(MINOR_ROWS, ["comparative"]),
  ...createTaggedTable({ "adverb comparative": "us" }),
];

export const PLUS_TABLE: Table = [
  ...createGenderTable(PLUS_ROWS, ["comparative"]),
  ...createTaggedTable({ "adverb comparative": "plūs-" }),
];

export const SUPERLATIVE_TABLE: Table = [
  ...createGenderTable(FIRST_SECOND_ROWS, ["superlative"]),
  ...createTaggedTable({ "adverb superlative": "ē" }),
];

export const ADVERB_TABLES = {
  firstSecond: createTaggedTable({ adverb: "ē" }),
  third: createTaggedTable({ adverb: "iter" }),
  thirdAfterT: createTaggedTable({ adverb: "er" }),
};
