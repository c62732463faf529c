import { listPhrases } from "../sentencePhrases";
import type { BuildSentenceItem, Diagnosis } from "../types";
import { findViolatedOrderRule } from "./tileOrder";

type TileError = Extract<Diagnosis, { kind: "wrongTile" | "missingTiles" | "wordOrder" }>;

/** True if the tiles have the same number of words and each pair starts with the same two letters. */
function isSimilarTile(first: string, second: string): boolean {
  const abbreviate = (text: string): string =>
    text
      .split(" ")
      .map((term) => term.slice(0, 2))
      .join(" ");
  return abbreviate(first) === abbreviate(second);
}

/** Returns undefined if the tiles with `tileIds` form a correct sentence. */
export function findTileError(
  { tiles, clauses }: BuildSentenceItem,
  tileIds: readonly string[]
): TileError | undefined {
  const texts = tileIds.flatMap((tileId) => tiles.find(({ id }) => id === tileId)?.text ?? []);
  const missingTexts = listPhrases(clauses).map(({ text }) => text);
  const surplusTexts: string[] = [];
  for (const text of texts) {
    const index = missingTexts.indexOf(text);
    if (index === -1) {
      surplusTexts.push(text);
    } else {
      missingTexts.splice(index, 1);
    }
  }
  if (surplusTexts.length > 0) {
    const [text] = surplusTexts;
    const similarTexts = missingTexts.filter((missingText) => isSimilarTile(missingText, text));
    return {
      kind: "wrongTile",
      text,
      expected: similarTexts.length === 1 ? similarTexts[0] : null,
    };
  }
  if (missingTexts.length > 0) {
    return { kind: "missingTiles", texts: missingTexts };
  }
  const rule = findViolatedOrderRule(clauses, texts);
  return rule && { kind: "wordOrder", rule };
}
