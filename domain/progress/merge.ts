import { groupByKey } from "@/domain/collections";

import { createChanges } from "./changes";
import { getMonthKey } from "./localDate";
import { getCardGroupKey, listRecords } from "./records";
import type {
  ChapterProgress,
  LearnerProgress,
  ProgressChanges,
  RecentAnswer,
  ReviewCard,
  SessionLog,
  SettingRecord,
  Settings,
  WriteStamp,
} from "./types";

const RECENT_ANSWER_COUNT = 50;

/** An equal `writeId` is the same write, whose `updatedAt` the server may have clamped. */
function shouldReplace(current: WriteStamp | undefined, incoming: WriteStamp): boolean {
  if (!current || incoming.writeId === current.writeId) {
    return true;
  }
  if (incoming.updatedAt !== current.updatedAt) {
    return incoming.updatedAt > current.updatedAt;
  }
  return incoming.writeId > current.writeId;
}

function mergeSettings(current: Settings, settings: readonly SettingRecord[]): Settings {
  let merged = current;
  for (const setting of settings) {
    if (shouldReplace(merged[setting.key], setting)) {
      merged = { ...merged, [setting.key]: setting };
    }
  }
  return merged;
}

function mergeCards(
  current: LearnerProgress["cardsByChapter"],
  cards: readonly ReviewCard[]
): LearnerProgress["cardsByChapter"] {
  const cardsByChapter: Record<number, Record<string, ReviewCard>> = { ...current };
  for (const card of cards) {
    const groupKey = getCardGroupKey({ cardsByChapter }, card);
    if (!shouldReplace(cardsByChapter[groupKey]?.[card.id], card)) {
      continue;
    }
    // Copy on write: a group is copied once, before its first change.
    if (cardsByChapter[groupKey] === current[groupKey]) {
      cardsByChapter[groupKey] = { ...current[groupKey] };
    }
    cardsByChapter[groupKey][card.id] = card;
  }
  return cardsByChapter;
}

function mergeChapter(current: ChapterProgress, incoming: ChapterProgress): ChapterProgress {
  const targetScores = { ...current.targetScores };
  for (const [targetId, score] of Object.entries(incoming.targetScores)) {
    if (score > (targetScores[targetId] ?? 0)) {
      targetScores[targetId] = score;
    }
  }
  return {
    chapterId: current.chapterId,
    targetScores,
    testPassed: current.testPassed || incoming.testPassed,
    bossPassed: current.bossPassed || incoming.bossPassed,
    grammarSeen: current.grammarSeen || incoming.grammarSeen,
    mastered: current.mastered || incoming.mastered,
    updatedAt: Math.max(current.updatedAt, incoming.updatedAt),
  };
}

function mergeChapters(
  current: LearnerProgress["chapters"],
  chapters: readonly ChapterProgress[]
): LearnerProgress["chapters"] {
  const merged = { ...current };
  for (const chapter of chapters) {
    const previous = merged[chapter.chapterId];
    merged[chapter.chapterId] = previous ? mergeChapter(previous, chapter) : chapter;
  }
  return merged;
}

function appendById<Item extends { id: string }>(
  current: readonly Item[],
  incoming: readonly Item[]
): readonly Item[] {
  const knownIds = new Set(current.map((item) => item.id));
  const merged = [...current];
  for (const item of incoming) {
    if (knownIds.has(item.id)) {
      continue;
    }
    knownIds.add(item.id);
    merged.push(item);
  }
  return merged;
}

function mergeLogs(
  current: LearnerProgress["logsByMonth"],
  logs: readonly SessionLog[]
): LearnerProgress["logsByMonth"] {
  const incomingByMonth = groupByKey(logs, (log) => getMonthKey(log.localDate));

  const merged = { ...current };
  for (const [month, incoming] of incomingByMonth) {
    merged[month] = appendById(current[month] ?? [], incoming);
  }
  return merged;
}

function appendAnswers(
  current: readonly RecentAnswer[],
  answers: readonly RecentAnswer[]
): readonly RecentAnswer[] {
  return [...current, ...answers].slice(-RECENT_ANSWER_COUNT);
}

function mergeUnlessEmpty<Part, Item>(
  current: Part,
  incoming: readonly Item[],
  mergePart: (current: Part, incoming: readonly Item[]) => Part
): Part {
  return incoming.length === 0 ? current : mergePart(current, incoming);
}

/** Applies a local edit or a server reply. Idempotent, except that `answers` always append. */
export function mergeChanges(
  progress: LearnerProgress,
  changes: Partial<ProgressChanges>
): LearnerProgress {
  const { settings, cards, chapters, logs, purchases, answers } = createChanges(changes);
  return {
    settings: mergeUnlessEmpty(progress.settings, settings, mergeSettings),
    cardsByChapter: mergeUnlessEmpty(progress.cardsByChapter, cards, mergeCards),
    chapters: mergeUnlessEmpty(progress.chapters, chapters, mergeChapters),
    logsByMonth: mergeUnlessEmpty(progress.logsByMonth, logs, mergeLogs),
    purchases: mergeUnlessEmpty(progress.purchases, purchases, appendById),
    recentAnswers: mergeUnlessEmpty(progress.recentAnswers, answers, appendAnswers),
  };
}

/** Merges every synced record of `cloud` into `local`, which keeps its `recentAnswers`. */
export function mergeProgress(local: LearnerProgress, cloud: LearnerProgress): LearnerProgress {
  return mergeChanges(local, listRecords(cloud));
}
