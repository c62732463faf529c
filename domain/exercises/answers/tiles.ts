import { listPhrases } from "../sentencePhrases";
import type { BuildSentenceItem, Diagnosis } from "../types";
import { findViolatedOrderRule } from "./tileOrder";

type TileError = Extract<Diagnosis, { kind: "wrongTile" | "missingTiles" | "wordOrder" }>;

/** Returns undefined if the tiles with `tileIds` form a correct sentence. */
export function findTileError(
  { tiles, clauses }: BuildSentenceItem,
  tileIds: readonly string[]
): TileError | undefined {
  const texts = tileIds.flatMap((tileId) => tiles.find(({ id }) => id === tileId)?.text ?? []);
  const missingTexts = listPhrases(clauses).map(({ text }) => text);
  for (const text of texts) {
    const index = missingTexts.indexOf(text);
    if (index === -1) {
      return { kind: "wrongTile", text };
    }
    missingTexts.splice(index, 1);
  }
  if (missingTexts.length > 0) {
    return { kind: "missingTiles", texts: missingTexts };
  }
  const rule = findViolatedOrderRule(clauses, texts);
  return rule && { kind: "wordOrder", rule };
}
