import type { ExerciseSet, FormItem } from "@/domain/course";

import { shuffleByKey } from "../shuffleByKey";
import { catchError } from "../source/errors";
import type { Scope } from "../tokens/scope";
import { type DrillCell, expandDrill } from "./drills";
import type { ChapterHeader } from "./header";

/** The cheapest cell is picked. A word of a later set has not been introduced when its item is asked. */
const COSTS = {
  laterSetWord: 10_000,
  repeatedSpelling: 300,
  repeatedTags: 40,
  repeatedWord: 25,
  earlierChapterWord: 20,
  earlierSetWord: 15,
  repeatedTag: 1,
};

/** Fills the form items of `sets` from the chapter's drills in turn, without repeating a form. */
export function pickFormItems(
  header: ChapterHeader,
  sets: ExerciseSet[],
  scope: Scope
): FormItem[] {
  const drills = header.data.drills.map((text, index) =>
    catchError(header.getReporter(["drills", index]), () =>
      shuffleByKey(expandDrill(text, scope), getCellKey)
    )
  );
  if (!drills.every((cells) => cells !== undefined)) {
    return [];
  }

  const items: FormItem[] = [];
  let queue = drills;
  for (const [setIndex, set] of sets.entries()) {
    for (const id of set.formItemIds) {
      if (queue.length === 0) {
        header.getReporter(["drills"])(
          `the drills select ${items.length} forms, but the sets need ${sets.length * set.formItemIds.length}`
        );
        return items;
      }
      const isPreferred = (cell: DrillCell): boolean =>
        getWordCost(cell, sets, setIndex) < COSTS.laterSetWord &&
        !items.some((item) => item.form === cell.form);
      const cells = queue.find((drill) => drill.some(isPreferred)) ?? queue[0];
      const costs = cells.map(
        (cell) => getWordCost(cell, sets, setIndex) + getRepetitionCost(cell, items)
      );
      const picked = cells[costs.indexOf(Math.min(...costs))];
      items.push({ id, chapterId: scope.chapterId, ...picked });
      queue = [...queue.filter((drill) => drill !== cells), cells]
        .map((drill) =>
          drill.filter(
            (cell) => cell.wordId !== picked.wordId || getCellKey(cell) !== getCellKey(picked)
          )
        )
        .filter((drill) => drill.length > 0);
    }
  }
  return items;
}

function getCellKey({ wordId, tags }: DrillCell): string {
  return `${wordId} ${tags.join()}`;
}

function getWordCost(cell: DrillCell, sets: ExerciseSet[], setIndex: number): number {
  const findSetIndex = (wordId = ""): number =>
    sets.findIndex((set) => set.wordIds.includes(wordId));
  const wordSetIndex = findSetIndex(cell.wordId);
  if (Math.max(wordSetIndex, findSetIndex(cell.agreesWith?.wordId)) > setIndex) {
    return COSTS.laterSetWord;
  }
  if (wordSetIndex === setIndex) {
    return 0;
  }
  return wordSetIndex === -1 ? COSTS.earlierChapterWord : COSTS.earlierSetWord;
}

function getRepetitionCost(cell: DrillCell, items: FormItem[]): number {
  let cost = 0;
  for (const item of items) {
    const sharedTagRatio =
      cell.tags.filter((tag) => item.tags.includes(tag)).length / cell.tags.length;
    cost += sharedTagRatio === 1 ? COSTS.repeatedTags : sharedTagRatio * COSTS.repeatedTag;
    if (item.wordId === cell.wordId) {
      cost += item.form === cell.form ? COSTS.repeatedSpelling : COSTS.repeatedWord;
    }
  }
  return cost;
}
