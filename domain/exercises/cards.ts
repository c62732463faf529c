import type { Word } from "@/domain/course";
import { type Form, getInflectionClass, getTagKey, type Tag, TAGS } from "@/domain/latin";
import type { CardTarget } from "@/domain/progress";

import type { ExerciseSkill } from "./types";

/** A card id is `<kind>:<targetId>`. Ids are stored and synced, so their format must never change. */
type CardKind = "word" | "parts" | "form" | "unit";

type ParsedCard =
  | { kind: "word" | "parts"; wordId: string }
  | { kind: "form"; cardClass: string; tags: Tag[] }
  | { kind: "unit"; grammarUnitId: string };

export const IRREGULAR_CLASS_PREFIX = "irregular-";

const CARD_SKILLS: Readonly<Record<CardKind, ExerciseSkill>> = {
  word: "vocab",
  parts: "form",
  form: "form",
  unit: "syntax",
};

function createCardTarget(kind: CardKind, targetId: string, chapterId: number): CardTarget {
  return { id: `${kind}:${targetId}`, targetId, skill: CARD_SKILLS[kind], chapterId };
}

export function getWordCardTarget(word: Pick<Word, "id" | "chapterId">): CardTarget {
  return createCardTarget("word", word.id, word.chapterId);
}

export function getPartsCardTarget(word: Word): CardTarget {
  return createCardTarget("parts", word.id, word.chapterId);
}

/** A form that deviates from its inflection class (deābus, dīc) belongs to its word's own class. */
export function getCardClass(word: Word, form: Form): string {
  return form.isIrregular ? IRREGULAR_CLASS_PREFIX + word.id : getInflectionClass(word);
}

export function getFormCardTarget(
  cardClass: string,
  tags: readonly Tag[],
  chapterId: number
): CardTarget {
  return createCardTarget("form", `${cardClass}:${getTagKey(tags)}`, chapterId);
}

export function getUnitCardTarget(grammarUnitId: string, chapterId: number): CardTarget {
  return createCardTarget("unit", grammarUnitId, chapterId);
}

/** Returns undefined for an id in an unknown format, such as one synced from a newer release. */
export function parseCardId(cardId: string): ParsedCard | undefined {
  const [kind, name = "", tagKey = ""] = cardId.split(":");
  if (kind === "word" || kind === "parts") {
    return { kind, wordId: name };
  }
  if (kind === "unit") {
    return { kind, grammarUnitId: name };
  }
  const tagNames = tagKey.split("-");
  const tags = TAGS.filter((tag) => tagNames.includes(tag));
  return kind === "form" && tags.length === tagNames.length
    ? { kind, cardClass: name, tags }
    : undefined;
}
