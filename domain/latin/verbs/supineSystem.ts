import { FIRST_SECOND_ROWS } from "../adjectives/tables";
import { createCell, createGenderTable, createTaggedTable, mapEndings, type Table } from "../table";
import { GENDERS } from "../types";

const AUXILIARY_TABLE = createTaggedTable({
  "perfect indicative passive": "sum es est | sumus estis sunt",
  "pluperfect indicative passive": "eram erās erat | erāmus erātis erant",
  "futurePerfect indicative passive": "erō eris erit | erimus eritis erunt",
  "perfect subjunctive passive": "sim sīs sit | sīmus sītis sint",
  "pluperfect subjunctive passive": "essem essēs esset | essēmus essētis essent",
});

const NOMINATIVE_ENDINGS = {
  singular: { masculine: "us", feminine: "a", neuter: "um" },
  plural: { masculine: "ī", feminine: "ae", neuter: "a" },
};

/** The participle of an infinitive agrees with an accusative or a nominative subject. */
export const INFINITIVE_ENDINGS = ["um", "am", "ōs", "ās", "a", "us", "ī", "ae"];

function createInfinitiveRow(sign: string): string {
  return INFINITIVE_ENDINGS.map((ending) => `${sign}${ending}+esse`).join("/");
}

/** Perfect participle with esse. Only the third person has a neuter. */
export const COMPOUND_TABLE: Table = [
  ...AUXILIARY_TABLE.flatMap((cell) => {
    const endings = NOMINATIVE_ENDINGS[cell.tags.includes("singular") ? "singular" : "plural"];
    return GENDERS.filter((gender) => gender !== "neuter" || cell.tags.includes("third")).map(
      (gender) => createCell([...cell.tags, gender], `${endings[gender]}+${cell.ending}`)
    );
  }),
  ...createTaggedTable({ "perfect infinitive passive": createInfinitiveRow("") }),
];

export const PERFECT_PARTICIPLE_TABLE = createGenderTable(FIRST_SECOND_ROWS, [
  "perfect",
  "participle",
  "passive",
]);

export const FUTURE_ACTIVE_TABLE: Table = [
  ...createGenderTable(
    mapEndings(FIRST_SECOND_ROWS, (ending) => `ūr${ending}`),
    ["future", "participle", "active"]
  ),
  ...createTaggedTable({ "future infinitive active": createInfinitiveRow("ūr") }),
];

export const FUTURE_PASSIVE_TABLE = createTaggedTable({ "future infinitive passive": "um+īrī" });

export const SUPINE_TABLE = createTaggedTable({
  "supine accusative": "um",
  "supine ablative": "ū",
});
