import type { Block } from "../paradigm";
import { stripMacra } from "../spelling";
import { createTaggedTable } from "../table";
import { hasTags } from "../tags";
import { createActiveRow } from "./rows";
import { COMPOUND_TABLE } from "./supineSystem";

const PERFECT_TABLE = createTaggedTable({
  "perfect indicative active": "ī istī it | imus istis ērunt/ēre",
  "pluperfect indicative active": createActiveRow("erā"),
  "futurePerfect indicative active": "erō eris/erīs erit | erimus/erīmus eritis/erītis erint",
  "perfect subjunctive active": "erim eris/erīs erit | erimus/erīmus eritis/erītis erint",
  "pluperfect subjunctive active": createActiveRow("issē"),
  "perfect infinitive active": "isse",
});

/** The perfect in -iī contracts ii before s: iī, īstī, īsse. Its stem excludes the i. */
const I_PERFECT_TABLE = PERFECT_TABLE.map((cell) => {
  const suffixes = cell.suffixes.flatMap((suffix) => [`i${suffix}`, `īv${suffix}`]);
  if (!cell.ending.startsWith("is")) {
    return { ...cell, suffixes, stemExtension: "i" };
  }
  const ending = cell.ending.slice(1);
  return { ...cell, suffixes: [`ī${ending}`, ...suffixes], stemExtension: "ī", ending };
});

function createContractions(contract: (suffix: string) => string[]): ReadonlyMap<string, string[]> {
  return new Map(PERFECT_TABLE.map((cell) => [cell.key, cell.suffixes.flatMap(contract)]));
}

/** -āvī, -ēvī and -ōvī drop vi before s and ve before r, but -ēre never contracts. */
const LONG_VOWEL_CONTRACTIONS = createContractions((suffix) =>
  /^(is|er|ērunt)/.test(suffix) ? [suffix.slice(1)] : []
);

/** -īvī drops v everywhere: audiī, audīstī, audierat. */
const I_CONTRACTIONS = createContractions((suffix) =>
  suffix.startsWith("is") ? [`ī${suffix.slice(1)}`, `i${suffix}`] : [`i${suffix}`]
);

/** Returns the active forms of `perfectStem` with their contracted variants. */
export function createPerfectBlock(perfectStem: string, presentStem = ""): Block {
  if (perfectStem.endsWith("i")) {
    return { stem: perfectStem.slice(0, -1), table: I_PERFECT_TABLE };
  }
  const block = { stem: perfectStem, table: PERFECT_TABLE };
  // The v of movēre, mōvī belongs to the root and does not drop.
  if (stripMacra(perfectStem) === presentStem || perfectStem === "pāv") {
    return block;
  }
  if (perfectStem.endsWith("īv")) {
    return { ...block, variants: { stem: perfectStem.slice(0, -2), suffixes: I_CONTRACTIONS } };
  }
  if (/[āēō]v$/.test(perfectStem)) {
    return {
      ...block,
      variants: { stem: perfectStem.slice(0, -1), suffixes: LONG_VOWEL_CONTRACTIONS },
    };
  }
  return block;
}

/** Returns the active perfect of a deponent (revertī) with the compound forms as its variants. */
export function createDeponentPerfectBlock(perfectStem: string, supineStem: string): Block {
  const suffixes = new Map(
    PERFECT_TABLE.map(({ key, tags }) => {
      const tagsWithoutVoice = tags.filter((tag) => tag !== "active");
      const compoundCells = COMPOUND_TABLE.filter((cell) => hasTags(cell, tagsWithoutVoice));
      return [key, compoundCells.flatMap((cell) => cell.suffixes)];
    })
  );
  return { stem: perfectStem, table: PERFECT_TABLE, variants: { stem: supineStem, suffixes } };
}
