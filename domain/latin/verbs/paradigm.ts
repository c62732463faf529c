import { memoize } from "@/domain/collections";

import { hasFlag } from "../lexeme";
import { type Block, createRemoval, type Paradigm, parseOverrides } from "../paradigm";
import type { Table } from "../table";
import { hasAnyTag } from "../tags";
import type { Lexeme, Tag } from "../types";
import { findDefectiveParadigm } from "./defective";
import {
  DEPONENTS_WITH_GERUNDIVE,
  findIrregularForms,
  FUTURE_STEMS,
  TRANSITIVE_IRE_PREFIXES,
  VERBS_WITHOUT_PASSIVE,
} from "./exceptions";
import { IRREGULAR_CONJUGATIONS } from "./irregularConjugations";
import { createDeponentPerfectBlock, createPerfectBlock } from "./perfectSystem";
import { getPresentSystem } from "./presentSystem";
import { parsePrincipalParts, type VerbStems } from "./principalParts";
import {
  COMPOUND_TABLE,
  FUTURE_ACTIVE_TABLE,
  FUTURE_PASSIVE_TABLE,
  PERFECT_PARTICIPLE_TABLE,
  SUPINE_TABLE,
} from "./supineSystem";

const { esse, ferre, fieri, ire } = IRREGULAR_CONJUGATIONS;

const PERSONAL_TAGS: readonly Tag[] = [
  "first",
  "second",
  "plural",
  "masculine",
  "feminine",
  "imperative",
  "genitive",
  "dative",
  "ablative",
  "vocative",
];

/** Keeps the third person singular, the infinitives, and the neuter nominative and accusative. */
const getImpersonalTable = memoize((table: Table): Table =>
  table
    .filter((cell) => !hasAnyTag(cell, PERSONAL_TAGS))
    .map((cell) => (cell.ending.endsWith(" esse") ? { ...cell, suffixes: [cell.ending] } : cell))
);

const retagAsPassive = memoize((table: Table): Table =>
  table.map((cell) => {
    const tags = cell.tags.map((tag) => (tag === "active" ? "passive" : tag));
    return { ...cell, tags, key: tags.join("-") };
  })
);

function restrictToImpersonal(block: Block): Block {
  return { ...block, table: getImpersonalTable(block.table) };
}

function isIntransitive(lexeme: Lexeme, stems: VerbStems): boolean {
  if (hasFlag(lexeme, "intransitive")) {
    return !DEPONENTS_WITH_GERUNDIVE.has(lexeme.principalParts[0]);
  }
  if (stems.conjugation === ire) {
    return !TRANSITIVE_IRE_PREFIXES.has(stems.presentStem);
  }
  // Dictionaries cite the future participle of verbs that have no passive participle.
  return stems.futureStem !== undefined && stems.supineStem === undefined;
}

function createPresentPassiveBlock({ conjugation, presentStem }: VerbStems): Block {
  if (presentStem.endsWith("fac") && conjugation.inflectionClass === "verb-3-io") {
    const table = retagAsPassive(getPresentSystem(fieri).active);
    return { stem: presentStem.slice(0, -"fac".length), table, isIrregular: true };
  }
  return { stem: presentStem, table: getPresentSystem(conjugation).passive };
}

function createSupineBlocks({ supineStem }: VerbStems, ...tables: Table[]): Block[] {
  return supineStem ? tables.map((table) => ({ stem: supineStem, table })) : [];
}

function createPassiveBlocks(lexeme: Lexeme, stems: VerbStems): Block[] {
  const perfectBlocks = createSupineBlocks(stems, COMPOUND_TABLE, PERFECT_PARTICIPLE_TABLE);
  if (stems.kind === "deponent" && stems.perfectStem) {
    return [
      createPresentPassiveBlock(stems),
      ...createSupineBlocks(stems, PERFECT_PARTICIPLE_TABLE),
    ];
  }
  if (stems.kind === "deponent") {
    return [createPresentPassiveBlock(stems), ...perfectBlocks];
  }
  if (stems.hasCompoundPerfect) {
    return perfectBlocks;
  }
  if (hasFlag(lexeme, "noPassive") || VERBS_WITHOUT_PASSIVE.has(lexeme.principalParts[0])) {
    return [];
  }

  const blocks = [
    createPresentPassiveBlock(stems),
    ...perfectBlocks,
    ...createSupineBlocks(stems, FUTURE_PASSIVE_TABLE),
  ];
  if (!isIntransitive(lexeme, stems)) {
    return blocks;
  }
  // Intransitive verbs without a supine (flōrēre) lack even the impersonal passive.
  return stems.supineStem ? blocks.map(restrictToImpersonal) : [];
}

function createActiveBlocks(stems: VerbStems): Block[] {
  const { conjugation, kind, presentStem, perfectStem, supineStem } = stems;
  if (kind === "deponent" && perfectStem && supineStem) {
    return [createDeponentPerfectBlock(perfectStem, supineStem)];
  }
  const blocks: Block[] = [];
  if (kind !== "deponent") {
    blocks.push({ stem: presentStem, table: getPresentSystem(conjugation).active });
  }
  if (perfectStem) {
    blocks.push(createPerfectBlock(perfectStem, presentStem));
  }
  return blocks;
}

function findFutureStem(infinitive: string, stems: VerbStems): string | undefined {
  if (stems.futureStem) {
    return stems.futureStem;
  }
  const isEsse = stems.conjugation.inflectionClass === "verb-esse-compound";
  if (isEsse && stems.perfectStem) {
    return `${stems.perfectStem}t`;
  }
  return FUTURE_STEMS.get(infinitive) ?? stems.supineStem;
}

/** Returns the active participles, the gerund, the gerundive and the supine. */
function createNominalBlocks(lexeme: Lexeme, stems: VerbStems): Block[] {
  const { participle, gerund, gerundive } = getPresentSystem(stems.conjugation);
  const stem = stems.presentStem;
  const futureStem = findFutureStem(lexeme.principalParts[0], stems);
  const objectBlocks = [{ stem, table: gerundive }, ...createSupineBlocks(stems, SUPINE_TABLE)];
  const hasObject = !isIntransitive(lexeme, stems) && !hasFlag(lexeme, "noPassive");
  return [
    { stem, table: participle },
    ...(futureStem ? [{ stem: futureStem, table: FUTURE_ACTIVE_TABLE }] : []),
    { stem, table: gerund },
    ...(hasObject ? objectBlocks : objectBlocks.map(restrictToImpersonal)),
  ];
}

function createBlocks(lexeme: Lexeme, stems: VerbStems): Block[] {
  const activeBlocks = createActiveBlocks(stems);
  if (stems.kind === "impersonal") {
    return [
      ...activeBlocks,
      ...createSupineBlocks(stems, COMPOUND_TABLE, PERFECT_PARTICIPLE_TABLE),
    ].map(restrictToImpersonal);
  }
  return [
    ...activeBlocks,
    ...createPassiveBlocks(lexeme, stems),
    ...createNominalBlocks(lexeme, stems),
  ];
}

function getVerbClass({ conjugation, kind, presentStem }: VerbStems): Paradigm["inflectionClass"] {
  const hasCompounds = conjugation === esse || conjugation === ire || conjugation === ferre;
  if (hasCompounds && presentStem === "") {
    return "irregular";
  }
  return (kind === "deponent" && conjugation.deponentClass) || conjugation.inflectionClass;
}

export function createVerbParadigm(lexeme: Lexeme): Paradigm {
  const parts = lexeme.principalParts;
  const defectiveParadigm = findDefectiveParadigm(parts);
  if (defectiveParadigm) {
    return defectiveParadigm;
  }

  const stems = parsePrincipalParts(parts);
  const overrides = parseOverrides(findIrregularForms(parts[0], stems.presentStem));
  if (hasFlag(lexeme, "noImperative")) {
    overrides.push(createRemoval("imperative"));
  }
  if (hasFlag(lexeme, "thirdPersonPassive")) {
    overrides.push(createRemoval("passive", "first"), createRemoval("passive", "second"));
  }
  if (hasFlag(lexeme, "thirdPersonOnly")) {
    overrides.push(createRemoval("first"), createRemoval("second"), createRemoval("imperative"));
  }
  return {
    inflectionClass: getVerbClass(stems),
    stem: stems.presentStem,
    blocks: createBlocks(lexeme, stems),
    overrides,
  };
}
