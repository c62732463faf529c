import { createCaseTable, type Table } from "../table";
import type { RegularInflectionClass } from "../types";

export type NounClass = Extract<RegularInflectionClass, `noun-${string}`>;

export const NOUN_TABLES: Readonly<Record<NounClass, Table>> = {
  "noun-1": createCaseTable("a ae ae am ā a | ae ārum īs ās īs ae"),
  "noun-2-us": createCaseTable("us ī ō um ō e | ī ōrum īs ōs īs ī"),
  "noun-2-er": createCaseTable("* ī ō um ō * | ī ōrum īs ōs īs ī"),
  "noun-2-um": createCaseTable("* ī ō * ō * | a ōrum īs a īs a"),
  "noun-3": createCaseTable("* is ī em e * | ēs um ibus ēs ibus ēs"),
  "noun-3-neuter": createCaseTable("* is ī * e * | a um ibus a ibus a"),
  "noun-3-mixed": createCaseTable("* is ī em e * | ēs ium ibus ēs/īs ibus ēs"),
  "noun-3-i": createCaseTable("* is ī im ī * | ēs ium ibus ēs/īs ibus ēs"),
  "noun-3-i-neuter": createCaseTable("* is ī * ī * | ia ium ibus ia ibus ia"),
  "noun-4": createCaseTable("us ūs uī um ū us | ūs uum ibus ūs ibus ūs"),
  "noun-4-neuter": createCaseTable("ū ūs ū/uī ū ū ū | ua uum ibus ua ibus ua"),
  "noun-5": createCaseTable("ēs eī eī em ē ēs | ēs ērum ēbus ēs ēbus ēs"),
};

export type NounPattern = {
  /** Of the nominative and the genitive. */
  readonly endings: readonly [string, string];
  readonly inflectionClass: NounClass | "irregular";
  readonly table: Table;
  readonly isPluralOnly?: boolean;
};

function createPattern(
  nominative: string,
  genitive: string,
  inflectionClass: NounClass
): NounPattern {
  return {
    endings: [nominative, genitive],
    inflectionClass,
    table: NOUN_TABLES[inflectionClass],
    isPluralOnly: genitive.endsWith("um"),
  };
}

function createGreekPattern(nominative: string, genitive: string, row: string): NounPattern {
  return {
    endings: [nominative, genitive],
    inflectionClass: "irregular",
    table: createCaseTable(row),
  };
}

/** Declensions whose nominative and genitive share one stem. The first match applies. */
export const NOUN_PATTERNS: readonly NounPattern[] = [
  createPattern("a", "ae", "noun-1"),
  createPattern("us", "ī", "noun-2-us"),
  createPattern("um", "ī", "noun-2-um"),
  createPattern("us", "ūs", "noun-4"),
  createPattern("ū", "ūs", "noun-4-neuter"),
  createPattern("ēs", "eī", "noun-5"),
  {
    ...createPattern("ēs", "ēī", "noun-5"),
    table: createCaseTable("ēs ēī ēī em ē ēs | ēs ērum ēbus ēs ēbus ēs"),
  },
  createPattern("ae", "ārum", "noun-1"),
  createPattern("ī", "ōrum", "noun-2-us"),
  createPattern("a", "ōrum", "noun-2-um"),
  createPattern("ēs", "um", "noun-3"),
  createPattern("ēs", "ium", "noun-3-mixed"),
  createPattern("ia", "ium", "noun-3-i-neuter"),
  createPattern("a", "um", "noun-3-neuter"),
  createPattern("ūs", "uum", "noun-4"),
  createPattern("ēs", "ērum", "noun-5"),
  createGreekPattern("ās", "ae", "ās ae ae am/ān ā ā |"),
  createGreekPattern("ēs", "ae", "ēs ae ae ēn/am ē/ā ē/ā | ae ārum īs ās īs ae"),
  createGreekPattern("ē", "ēs", "ē ēs/ae ae ēn/am ē/ā ē |"),
  createGreekPattern("ē", "ae", "ē ae/ēs ae ēn/am ē/ā ē |"),
  createGreekPattern("os", "ī", "os ī ō um/on ō e |"),
  createGreekPattern("on", "ī", "on ī ō on ō on |"),
];
