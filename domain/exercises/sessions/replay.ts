import { shuffleValues } from "../random";
import type { AnsweredItem, ExerciseItem, ExerciseSession, Random, SessionContext } from "../types";
import { replaceListeningItems } from "./listening";
import { createSession } from "./session";

function shuffleChoices<Item extends { choices: readonly string[] }>(
  item: Item,
  random: Random
): Item {
  return { ...item, choices: shuffleValues(item.choices, random) };
}

function shuffleOptions(item: ExerciseItem, random: Random): ExerciseItem {
  if ("choices" in item) {
    return shuffleChoices(item, random);
  }
  return "tiles" in item ? { ...item, tiles: shuffleValues(item.tiles, random) } : item;
}

/** Offers the mistakes among `answeredItems` again, unscored. */
export function buildReplaySession(
  context: SessionContext,
  answeredItems: readonly AnsweredItem[]
): ExerciseSession {
  const items = answeredItems
    .filter(({ isCorrect }) => !isCorrect)
    .map(({ item }) => shuffleOptions(item, context.random));
  const session = createSession(context, "replay", items);
  return context.canListen ? session : replaceListeningItems(session, 0);
}
