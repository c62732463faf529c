import type { ProgressChanges } from "@/domain/progress";

import { isJsonObject, type JsonObject } from "./json";
import type { UnsentIds } from "./syncQueue";

/** The account that owns the stored progress, with its download cursor. */
export type SyncAccount = Readonly<{ userId: string; revision: number; syncEpoch: number }>;

/** One stored value. A record and its entry in the sync queue are always in the same shard. */
export type Shard = Partial<ProgressChanges> &
  Readonly<{ unsentIds: UnsentIds; account?: SyncAccount }>;

function isOptionalList(list: unknown, isValidRecord: (record: JsonObject) => boolean): boolean {
  return (
    list === undefined ||
    (Array.isArray(list) && list.every((record) => isJsonObject(record) && isValidRecord(record)))
  );
}

function isSetting(setting: JsonObject): boolean {
  return (
    typeof setting.key === "string" &&
    setting.value !== undefined &&
    typeof setting.updatedAt === "number"
  );
}

function isCard(card: JsonObject): boolean {
  return (
    typeof card.id === "string" &&
    typeof card.dueAt === "number" &&
    typeof card.updatedAt === "number"
  );
}

function isChapter(chapter: JsonObject): boolean {
  return typeof chapter.chapterId === "number" && isJsonObject(chapter.targetScores);
}

function isLog(log: JsonObject): boolean {
  return (
    typeof log.id === "string" && typeof log.xp === "number" && typeof log.localDate === "string"
  );
}

function isPurchase(purchase: JsonObject): boolean {
  return typeof purchase.id === "string" && typeof purchase.localDate === "string";
}

function isAnswer(answer: JsonObject): boolean {
  return typeof answer.skill === "string" && typeof answer.correct === "boolean";
}

function isAccount(account: unknown): boolean {
  return (
    isJsonObject(account) &&
    typeof account.userId === "string" &&
    typeof account.revision === "number" &&
    typeof account.syncEpoch === "number"
  );
}

/** Checks the structure and a few fields per record; it runs over every record at launch. */
export function isShard(value: unknown): value is Shard {
  return (
    isJsonObject(value) &&
    isJsonObject(value.unsentIds) &&
    Object.values(value.unsentIds).every(Array.isArray) &&
    (value.account === undefined || isAccount(value.account)) &&
    isOptionalList(value.settings, isSetting) &&
    isOptionalList(value.cards, isCard) &&
    isOptionalList(value.chapters, isChapter) &&
    isOptionalList(value.logs, isLog) &&
    isOptionalList(value.purchases, isPurchase) &&
    isOptionalList(value.answers, isAnswer)
  );
}
