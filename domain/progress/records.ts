import type { Language } from "@/domain/course";

import { createDefaultSettings } from "./settings";
import type {
  CardTarget,
  ChapterProgress,
  LearnerProgress,
  ReviewCard,
  SessionLog,
  SettingRecord,
  SyncedChanges,
} from "./types";

type CardReference = Pick<CardTarget, "id" | "chapterId">;

export function createEmptyProgress(language: Language): LearnerProgress {
  return {
    settings: createDefaultSettings(language),
    cardsByChapter: {},
    chapters: {},
    logsByMonth: {},
    purchases: [],
    recentAnswers: [],
  };
}

/**
 * Returns the key of `cardsByChapter` that holds the card, or `chapterId` for a new card. The two
 * differ when a content correction has moved the card's target to another chapter.
 */
export function getCardGroupKey(
  { cardsByChapter }: Pick<LearnerProgress, "cardsByChapter">,
  { id, chapterId }: CardReference
): number {
  if (cardsByChapter[chapterId]?.[id]) {
    return chapterId;
  }
  for (const groupKey in cardsByChapter) {
    if (cardsByChapter[groupKey][id]) {
      return Number(groupKey);
    }
  }
  return chapterId;
}

export function findCard(progress: LearnerProgress, card: CardReference): ReviewCard | undefined {
  return progress.cardsByChapter[getCardGroupKey(progress, card)]?.[card.id];
}

export function listCards(progress: LearnerProgress): ReviewCard[] {
  const groups = Object.values(progress.cardsByChapter).map((group) => Object.values(group));
  // `concat` copies whole arrays, while `flatMap` visits each of thousands of cards.
  return ([] as ReviewCard[]).concat(...groups);
}

/** Returns the logs by ascending month, and in merge order within a month. */
export function listLogs({ logsByMonth }: Pick<LearnerProgress, "logsByMonth">): SessionLog[] {
  return Object.keys(logsByMonth)
    .sort()
    .flatMap((month) => logsByMonth[month]);
}

export function listEditedSettings(progress: LearnerProgress): SettingRecord[] {
  return Object.values(progress.settings).filter((setting) => setting.updatedAt > 0);
}

export function listRecords(progress: LearnerProgress): SyncedChanges {
  return {
    settings: listEditedSettings(progress),
    cards: listCards(progress),
    chapters: Object.values(progress.chapters),
    logs: listLogs(progress),
    purchases: progress.purchases,
  };
}

export function getChapterProgress(progress: LearnerProgress, chapterId: number): ChapterProgress {
  return (
    progress.chapters[chapterId] ?? {
      chapterId,
      targetScores: {},
      testPassed: false,
      bossPassed: false,
      grammarSeen: false,
      mastered: false,
      updatedAt: 0,
    }
  );
}
