import {
  createChanges,
  getCardGroupKey,
  getMonthKey,
  listEditedSettings,
  mergeChanges,
} from "@/domain/progress";
import type { CardGroup, LearnerProgress, ProgressChanges, ReviewCard } from "@/domain/progress";

import { StorageReadError } from "./errors";
import { isShard, type Shard, type SyncAccount } from "./shardFormat";
import type { SerializedShards } from "./shardStore";
import { SyncQueue } from "./syncQueue";

export type StoredState = {
  progress: LearnerProgress;
  /** Null for a guest. */
  account: SyncAccount | null;
  readonly queue: SyncQueue;
};

export const PROFILE_SHARD_NAME = "profile";
const ANSWERS_SHARD_NAME = "answers";
const CHAPTER_SHARD_PREFIX = "chapter/";
const LOGS_SHARD_PREFIX = "logs/";

export function listAllShardNames(progress: LearnerProgress): string[] {
  const chapterIds = Object.keys({ ...progress.cardsByChapter, ...progress.chapters });
  return [
    PROFILE_SHARD_NAME,
    ANSWERS_SHARD_NAME,
    ...chapterIds.map((chapterId) => CHAPTER_SHARD_PREFIX + chapterId),
    ...Object.keys(progress.logsByMonth).map((month) => LOGS_SHARD_PREFIX + month),
  ];
}

/** Returns the shard name of each record in `changes`, with duplicates. */
export function listChangedShardNames(
  progress: LearnerProgress,
  changes: Partial<ProgressChanges>
): string[] {
  const { settings, purchases, answers, cards, chapters, logs } = createChanges(changes);
  return [
    ...[...settings, ...purchases].map(() => PROFILE_SHARD_NAME),
    ...answers.map(() => ANSWERS_SHARD_NAME),
    ...cards.map((card) => CHAPTER_SHARD_PREFIX + getCardGroupKey(progress, card)),
    ...chapters.map((chapter) => CHAPTER_SHARD_PREFIX + chapter.chapterId),
    ...logs.map((log) => LOGS_SHARD_PREFIX + getMonthKey(log.localDate)),
  ];
}

function selectShardContent(
  { progress, account }: StoredState,
  name: string
): Omit<Shard, "unsentIds"> {
  if (name.startsWith(CHAPTER_SHARD_PREFIX)) {
    const chapterId = Number(name.slice(CHAPTER_SHARD_PREFIX.length));
    const chapter = progress.chapters[chapterId];
    return {
      chapters: chapter ? [chapter] : [],
      cards: Object.values(progress.cardsByChapter[chapterId] ?? {}),
    };
  }
  if (name.startsWith(LOGS_SHARD_PREFIX)) {
    return { logs: progress.logsByMonth[name.slice(LOGS_SHARD_PREFIX.length)] };
  }
  if (name === ANSWERS_SHARD_NAME) {
    return { answers: progress.recentAnswers };
  }
  return {
    account: account ?? undefined,
    settings: listEditedSettings(progress),
    purchases: progress.purchases,
  };
}

export function serializeShards(state: StoredState, names: Iterable<string>): SerializedShards {
  const shards = new Map<string, string>();
  for (const name of names) {
    const content = selectShardContent(state, name);
    const shard: Shard = { ...content, unsentIds: state.queue.exportIds(content) };
    shards.set(name, JSON.stringify(shard));
  }
  return shards;
}

function indexCards(cards: readonly ReviewCard[]): CardGroup {
  const group: Record<string, ReviewCard> = {};
  for (const card of cards) {
    group[card.id] = card;
  }
  return group;
}

/** Adds `shards` to `emptyProgress`. Throws `StorageReadError` if one is malformed. */
export function restoreState(
  shards: ReadonlyMap<string, unknown>,
  emptyProgress: LearnerProgress
): StoredState {
  const queue = new SyncQueue();
  const cardsByChapter = { ...emptyProgress.cardsByChapter };
  const chapters = { ...emptyProgress.chapters };
  const logsByMonth = { ...emptyProgress.logsByMonth };
  let progress = emptyProgress;
  let account: SyncAccount | null = null;

  for (const [name, shard] of shards) {
    if (!isShard(shard)) {
      throw new StorageReadError("corrupt", `Shard "${name}" is malformed`);
    }
    queue.importIds(shard.unsentIds);
    if (name.startsWith(CHAPTER_SHARD_PREFIX)) {
      const chapterId = Number(name.slice(CHAPTER_SHARD_PREFIX.length));
      if (shard.cards?.length) {
        cardsByChapter[chapterId] = indexCards(shard.cards);
      }
      if (shard.chapters?.length) {
        chapters[chapterId] = shard.chapters[0];
      }
    } else if (name.startsWith(LOGS_SHARD_PREFIX)) {
      logsByMonth[name.slice(LOGS_SHARD_PREFIX.length)] = shard.logs ?? [];
    } else {
      progress = mergeChanges(progress, shard);
      account = shard.account ?? account;
    }
  }
  return { progress: { ...progress, cardsByChapter, chapters, logsByMonth }, account, queue };
}
