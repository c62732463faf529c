import { createEliminationHint } from "../items/hints";
import type { ExerciseItem, ExerciseSession } from "../types";

/** Turns each listening item from `fromIndex` on into the same question on the written word. */
export function replaceListeningItems(
  session: ExerciseSession,
  fromIndex: number
): ExerciseSession {
  const items = session.items.map((item, index): ExerciseItem =>
    index >= fromIndex && item.type === "listen"
      ? { ...item, type: "chooseMeaning", hint: item.hint && createEliminationHint(item) }
      : item
  );
  return { ...session, items };
}
