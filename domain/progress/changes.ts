import type { ProgressChanges, WriteContext, WriteStamp } from "./types";

export function createChanges({
  settings = [],
  cards = [],
  chapters = [],
  logs = [],
  purchases = [],
  answers = [],
}: Partial<ProgressChanges> = {}): ProgressChanges {
  return { settings, cards, chapters, logs, purchases, answers };
}

/** Concatenates mutations into one that has the effect of merging them in order. */
export function combineChanges(...mutations: readonly ProgressChanges[]): ProgressChanges {
  return {
    settings: mutations.flatMap((changes) => changes.settings),
    cards: mutations.flatMap((changes) => changes.cards),
    chapters: mutations.flatMap((changes) => changes.chapters),
    logs: mutations.flatMap((changes) => changes.logs),
    purchases: mutations.flatMap((changes) => changes.purchases),
    answers: mutations.flatMap((changes) => changes.answers),
  };
}

/** Returns a stamp later than `previous`, also when `context.now` is not. */
export function stampEdit(previous: WriteStamp, context: WriteContext): WriteStamp {
  return { updatedAt: Math.max(context.now, previous.updatedAt + 1), writeId: context.writeId };
}
