/** Pronouns and numerals that follow no adjective declension, in the notation of table.ts. */
import { createPronominalRows, PLUS_ROWS } from "./adjectives/tables";
import { createIrregularParadigm, type Paradigm } from "./paradigm";
import {
  createCaseTable,
  createGenderTable,
  createTaggedTable,
  mapEndings,
  type Cell,
  type Table,
  type TaggedRows,
} from "./table";
import { hasTags } from "./tags";
import type { Lexeme } from "./types";

const REFLEXIVE_ROW = "_ suī- sibi- sē-/sēsē sē-/sēsē/sēcum";
const MILIA_ROW = "| mīl-ia mīl-ium mīl-ibus mīl-ia mīl-ibus";

const GENDERLESS_ROWS: ReadonlyMap<string, string> = new Map([
  ["ego", "ego- meī- mihi- mē- mē-/mēcum |"],
  ["tū", "tū- tuī- tibi- tē- tē-/tēcum |"],
  ["nōs", "| nōs- nostrī-/nostrum nōbīs- nōs- nōbīs-/nōbīscum"],
  ["vōs", "| vōs- vestrī-/vestrum vōbīs- vōs- vōbīs-/vōbīscum"],
  ["sē", `${REFLEXIVE_ROW} | ${REFLEXIVE_ROW}`],
  ["nēmō", "nēmō- nūll-īus/nēminis nēmin-ī nēmin-em nūll-ō/nēmine |"],
  ["nihil", "nihil-/nīl _ _ nihil-/nīl |"],
  ["mīlia", MILIA_ROW],
]);

const IS_ROWS = {
  masculine: "i-s e-ius e-ī e-um e-ō | e-ī/iī e-ōrum e-īs/iīs e-ōs e-īs/iīs",
  feminine: "e-a e-ius e-ī e-am e-ā | e-ae e-ārum e-īs/iīs e-ās e-īs/iīs",
  neuter: "i-d e-ius e-ī i-d e-ō | e-a e-ōrum e-īs/iīs e-a e-īs/iīs",
};

const EISDEM = "e-īsdem/īsdem/iīsdem";

const IDEM_ROWS = {
  masculine: `ī-dem e-iusdem e-īdem e-umdem e-ōdem |
    e-īdem/īdem/iīdem e-ōrumdem ${EISDEM} e-ōsdem ${EISDEM}`,
  feminine: `e-adem e-iusdem e-īdem e-amdem e-ādem | e-aedem e-ārumdem ${EISDEM} e-āsdem ${EISDEM}`,
  neuter: `i-dem e-iusdem e-īdem i-dem e-ōdem | e-adem e-ōrumdem ${EISDEM} e-adem ${EISDEM}`,
};

const HIC_ROWS = {
  masculine: "h-ic h-uius h-uic h-unc h-ōc | h-ī h-ōrum h-īs h-ōs h-īs",
  feminine: "h-aec h-uius h-uic h-anc h-āc | h-ae h-ārum h-īs h-ās h-īs",
  neuter: "h-oc h-uius h-uic h-oc h-ōc | h-aec h-ōrum h-īs h-aec h-īs",
};

const QUIS_ROWS = {
  masculine: "qu-is cu-ius cu-i qu-em qu-ō |",
  neuter: "qu-id cu-ius cu-i qu-id qu-ō |",
};

const UNUSQUISQUE_ROWS = {
  masculine: "ūn-usquisque ūn-īuscuiusque ūn-īcuique ūn-umquemque ūn-ōquōque |",
  feminine: "ūn-aquaeque ūn-īuscuiusque ūn-īcuique ūn-amquamque ūn-āquāque |",
  neuter:
    "ūn-umquidque/ūn-umquodque ūn-īuscuiusque ūn-īcuique ūn-umquidque/ūn-umquodque ūn-ōquōque |",
};

const TRES_ROWS = {
  masculine: "| tr-ēs tr-ium tr-ibus tr-ēs/trīs tr-ibus",
  feminine: "| tr-ēs tr-ium tr-ibus tr-ēs/trīs tr-ibus",
  neuter: "| tr-ia tr-ium tr-ibus tr-ia tr-ibus",
};

const PLURES_ROWS = { ...PLUS_ROWS, neuter: "| plūr-a plūr-ium plūr-ibus plūr-a plūr-ibus" };

/** Takes the nominatives singular. `feminine` is also the neuter plural. */
function createQuiRows(masculine: string, feminine: string, neuter: string): TaggedRows {
  return {
    masculine: `${masculine} cu-ius cu-i qu-em qu-ō | qu-ī qu-ōrum qu-ibus qu-ōs qu-ibus`,
    feminine: `${feminine} cu-ius cu-i qu-am qu-ā | qu-ae qu-ārum qu-ibus qu-ās qu-ibus`,
    neuter: `${neuter} cu-ius cu-i ${neuter} qu-ō | ${feminine} qu-ōrum qu-ibus ${feminine} qu-ibus`,
  };
}

function createDualRows(nominative: string): TaggedRows {
  return {
    masculine: `| ${nominative} ōrum ōbus ōs/${nominative} ōbus`,
    feminine: "| ae ārum ābus ās ābus",
    neuter: `| ${nominative} ōrum ōbus ${nominative} ōbus`,
  };
}

function addPrefix(prefix: string, rows: TaggedRows): TaggedRows {
  return mapEndings(rows, (form) => prefix + form);
}

function addSuffix(rows: TaggedRows, suffix: string): TaggedRows {
  return mapEndings(rows, (form) => form + suffix);
}

/** m becomes n before d (eundem, quendam); the unassimilated spelling is a variant. */
function assimilateNasals(rows: TaggedRows): TaggedRows {
  return mapEndings(rows, (form) =>
    form.includes("md") ? `${form.replace("md", "nd")}/${form}` : form
  );
}

const RELATIVE_ROWS = createQuiRows("qu-ī", "qu-ae", "qu-od");
const QUI_COMPOUND_ROWS = createQuiRows("qu-ī", "qu-ae", "qu-od/qu-id");
const QUIS_COMPOUND_ROWS = createQuiRows("qu-is", "qu-ae", "qu-id/qu-od");
const INDEFINITE_ROWS = createQuiRows("qu-is/qu-ī", "qu-a/qu-ae", "qu-id/qu-od");

const GENDER_ROW_FACTORIES: ReadonlyMap<string, () => TaggedRows> = new Map<
  string,
  () => TaggedRows
>([
  ["is", () => IS_ROWS],
  ["īdem", () => assimilateNasals(IDEM_ROWS)],
  ["hic", () => HIC_ROWS],
  ["ille", () => addPrefix("ill-", createPronominalRows("e", "ud"))],
  ["iste", () => addPrefix("ist-", createPronominalRows("e", "ud"))],
  ["ipse", () => addPrefix("ips-", createPronominalRows("e", "um"))],
  ["quī", () => RELATIVE_ROWS],
  ["quis", () => QUIS_ROWS],
  ["quis, qua", () => INDEFINITE_ROWS],
  ["aliquis", () => addPrefix("ali", createQuiRows("qu-is/qu-ī", "qu-a", "qu-id/qu-od"))],
  ["aliquī", () => addPrefix("ali", createQuiRows("qu-ī", "qu-a", "qu-od"))],
  ["ecquis", () => addPrefix("ec", INDEFINITE_ROWS)],
  ["quīcumque", () => addSuffix(RELATIVE_ROWS, "cumque")],
  ["quīdam", () => assimilateNasals(addSuffix(QUI_COMPOUND_ROWS, "dam"))],
  ["quīlibet", () => addSuffix(QUI_COMPOUND_ROWS, "libet")],
  ["quīvīs", () => addSuffix(QUI_COMPOUND_ROWS, "vīs")],
  ["quīnam", () => addSuffix(RELATIVE_ROWS, "nam")],
  ["quisnam", () => addSuffix(QUIS_COMPOUND_ROWS, "nam")],
  ["quispiam", () => addSuffix(QUIS_COMPOUND_ROWS, "piam")],
  ["quisque", () => addSuffix(QUIS_COMPOUND_ROWS, "que")],
  [
    "quisquam",
    () => addSuffix({ ...QUIS_ROWS, neuter: "qu-ic/qu-id cu-ius cu-i qu-ic/qu-id qu-ō |" }, "quam"),
  ],
  [
    "quisquis",
    () => ({
      masculine: "qu-isquis _ _ _ qu-ōquō |",
      neuter: "qu-idquid/qu-icquid _ _ qu-idquid/qu-icquid qu-ōquō |",
    }),
  ],
  ["ūnusquisque", () => UNUSQUISQUE_ROWS],
  ["duo", () => addPrefix("du-", createDualRows("o"))],
  ["ambō", () => addPrefix("amb-", createDualRows("ō"))],
  ["trēs", () => TRES_ROWS],
  ["plūs", () => PLUS_ROWS],
  ["plūrēs", () => PLURES_ROWS],
  ["complūrēs", () => addPrefix("com", PLURES_ROWS)],
]);

/** Makes a variant the taught spelling if only it is a principal part (quidquam, quiddam). */
function preferCitedSpelling(cell: Cell, parts: readonly string[]): Cell {
  const cited = cell.suffixes.find((spelling) => parts.includes(spelling));
  if (!cited || !hasTags(cell, ["singular", "neuter"])) {
    return cell;
  }
  const suffixes = [cited, ...cell.suffixes.filter((spelling) => spelling !== cited)];
  return { ...cell, suffixes, ending: cited.slice(cell.stemExtension.length) };
}

function addCumVariant(cell: Cell): Cell {
  if (!cell.tags.includes("ablative")) {
    return cell;
  }
  return { ...cell, suffixes: [...cell.suffixes, `${cell.suffixes[0]}cum`] };
}

function findTable(parts: readonly string[]): Table | undefined {
  const [lemma] = parts;
  if (lemma === "mīlle") {
    return [...createTaggedTable({ "": "mīlle-" }), ...createCaseTable(MILIA_ROW)];
  }
  const row = GENDERLESS_ROWS.get(lemma);
  if (row) {
    return createCaseTable(row);
  }

  const createRows =
    GENDER_ROW_FACTORIES.get(parts.slice(0, 2).join(", ")) ?? GENDER_ROW_FACTORIES.get(lemma);
  if (!createRows) {
    return undefined;
  }
  const table = createGenderTable(createRows()).map((cell) => preferCitedSpelling(cell, parts));
  return lemma === "quī" || lemma === "quis" ? table.map(addCumVariant) : table;
}

export function findPronounParadigm(lexeme: Lexeme): Paradigm | undefined {
  const table = findTable(lexeme.principalParts);
  return table && createIrregularParadigm(table);
}
