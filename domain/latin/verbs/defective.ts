import { findStem } from "../lexeme";
import { createIrregularParadigm, type Paradigm } from "../paradigm";
import { createTaggedTable, type TaggedRows } from "../table";
import { createPerfectBlock } from "./perfectSystem";
import { parsePerfectParts } from "./principalParts";
import { createActiveRow } from "./rows";
import { COMPOUND_TABLE, FUTURE_ACTIVE_TABLE, PERFECT_PARTICIPLE_TABLE } from "./supineSystem";

const INQUIT_ROWS = {
  "present indicative active": "inqu-am inqu-is inqu-it | _ _ inqu-iunt",
  "future indicative active": "_ inqu-iēs inqu-iet |",
};

const MEMENTO_ROWS = { "future imperative active": "_ memen-tō memen-tō | _ memen-tōte" };

/** Dictionaries spell the stem before a vowel ai or āi. */
function createAioRows(stem: string): TaggedRows {
  return {
    "present indicative active": `${stem}-ō a-is a-it | _ _ ${stem}-unt`,
    "imperfect indicative active": createActiveRow(`${stem}-ēbā`),
  };
}

function createGreetingRows(stem: string): TaggedRows {
  return {
    "present imperative active": `_ ${stem}-ē | _ ${stem}-ēte`,
    "present infinitive active": `${stem}-ēre`,
  };
}

function findRows(parts: readonly string[]): TaggedRows | undefined {
  const [lemma] = parts;
  if (lemma === "inquit" || lemma === "inquam") {
    return INQUIT_ROWS;
  }
  if (lemma === "ait" || lemma === "aiō" || lemma === "āiō") {
    return createAioRows(lemma.slice(0, 2));
  }
  if (lemma === "quaesō") {
    return { "present indicative active": "quaes-ō | quaes-umus" };
  }
  const greetingStem = /^(salv|av)ē(re)?$/.exec(lemma)?.[1] ?? findStem(parts, ["ē", "ēte"]);
  return greetingStem ? createGreetingRows(greetingStem) : undefined;
}

/** ōdisse, meminisse and coepisse have no present stem. */
function createPerfectOnlyParadigm(parts: readonly string[], stem: string): Paradigm {
  const { supineStem, futureStem = supineStem } = parsePerfectParts(parts.slice(1), "active");
  const blocks = [createPerfectBlock(stem)];
  if (stem === "memin") {
    blocks.push({ stem: "", table: createTaggedTable(MEMENTO_ROWS) });
  }
  if (supineStem) {
    blocks.push(
      { stem: supineStem, table: COMPOUND_TABLE },
      { stem: supineStem, table: PERFECT_PARTICIPLE_TABLE }
    );
  }
  if (futureStem) {
    blocks.push({ stem: futureStem, table: FUTURE_ACTIVE_TABLE });
  }
  return { inflectionClass: "irregular", stem, blocks, overrides: [] };
}

export function findDefectiveParadigm(parts: readonly string[]): Paradigm | undefined {
  const rows = findRows(parts);
  if (rows) {
    return createIrregularParadigm(createTaggedTable(rows));
  }
  const perfectStem = findStem(parts, ["isse", "ī"]);
  return perfectStem ? createPerfectOnlyParadigm(parts, perfectStem) : undefined;
}
