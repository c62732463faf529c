import { randomUUID } from "node:crypto";

import { createEmptyProgress, getChapterProgress } from "@/domain/progress";
import { createSessionLog } from "@/domain/rewards";
import { createReviewCard } from "@/domain/scheduling";

const EMPTY_PROGRESS = createEmptyProgress("en");

export const NO_CHANGES = { settings: [], cards: [], chapters: [], logs: [], purchases: [] };

export const createSetting = (key, value) => ({ key, value, updatedAt: 1, writeId: "a" });

export const createChapter = (fields) => ({ ...getChapterProgress(EMPTY_PROGRESS, 1), ...fields });

export const createCard = (fields = {}) => ({
  ...createReviewCard({ id: "rosa", targetId: "rosa", skill: "vocab", chapterId: 1 }, 0),
  ...fields,
});

export const createLog = (fields = {}) => ({
  ...createSessionLog(
    EMPTY_PROGRESS,
    {
      id: randomUUID(),
      kind: "lesson",
      chapterId: 1,
      correct: 9,
      total: 10,
      usedHelp: false,
      startedAt: Date.now(),
    },
    Date.now()
  ),
  ...fields,
});

export const createUpload = (changes, fields = {}) => ({
  syncEpoch: 1,
  cursor: 0,
  changes: { ...NO_CHANGES, ...changes },
  summary: { rank: "discipulus", streakDays: 0, streakExpiresAt: null },
  ...fields,
});
