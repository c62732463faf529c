import { randomUUID } from "node:crypto";

import { FakeKeyValueStore } from "@/dev/fakes/FakeKeyValueStore";
import { FakeNetworkMonitor } from "@/dev/fakes/FakeNetworkMonitor";
import { FakeTokenStore } from "@/dev/fakes/FakeTokenStore";
import { combineChanges, createChanges, listRecords, scoreTarget } from "@/domain/progress";
import { createSessionLog } from "@/domain/rewards";
import { gradeCard } from "@/domain/scheduling";
import { ProgressRepository, ResponseCache } from "@/services/storage";
import { getRecordId } from "@/services/storage/syncQueue";
import type { Services } from "@/services/types";
import { createAccountStore } from "@/stores/accountStore";
import { createProgressStore } from "@/stores/progressStore";
import { createSyncStore } from "@/stores/syncStore";

export const WORD_IDS = ["a", "b", "c", "d", "e"];
export const CHAPTERS = [1, 2, 3, 4].map((id) => ({
  id,
  isBoss: false,
  sets: [{ wordIds: WORD_IDS, formItemIds: [], sentenceIds: [] }],
}));

export const createCredentials = () => ({
  email: `${randomUUID()}@example.com`,
  password: "correct horse",
});

/** Launches the app's stores without a user interface. Passing `storage` and `tokenStore` relaunches. */
export async function createSyncDevice({
  api,
  getTime,
  storage = new FakeKeyValueStore(),
  tokenStore = new FakeTokenStore(),
  createId = (): string => randomUUID(),
}) {
  const repository = new ProgressRepository(storage, "en");
  const networkMonitor = new FakeNetworkMonitor();
  const services = {
    course: { chapters: CHAPTERS },
    progressRepository: repository,
    responseCache: new ResponseCache(storage),
    api,
    tokenStore,
    networkMonitor,
    getTime,
    getRandom: () => 0,
    createId,
  } as unknown as Services;
  const progress = createProgressStore(services);
  const account = createAccountStore(services, progress);
  const sync = createSyncStore(services, progress, account);
  await progress.getState().loadProgress();
  await account.getState().restoreSession();
  const { editProgress, changeSettings } = progress.getState();

  return {
    ...account.getState(),
    repository,
    storage,
    tokenStore,
    networkMonitor,
    editProgress,
    changeSettings,
    requestSync: sync.getState().requestSync,
    startAutoSync: sync.getState().startAutoSync,
    getAccountState: account.getState,
    getSyncState: sync.getState,
    getTotalXp: () => progress.getState().rewards.totalXp,

    /** Every synced record, keyed by list and id. */
    indexRecords: () =>
      Object.fromEntries(
        Object.entries(listRecords(repository.getProgress())).flatMap(([listName, records]) =>
          records.map((record) => [`${listName}/${getRecordId(record)}`, record])
        )
      ),

    answerWord(wordId, grade: 1 | 5 = 5) {
      const target = { id: wordId, targetId: wordId, skill: "vocab", chapterId: 1 } as const;
      editProgress((current, context) =>
        combineChanges(
          gradeCard(current, { target, grade, sessionKind: "lesson" }, context),
          grade === 5
            ? scoreTarget(current, CHAPTERS[0], wordId, "production", context.now)
            : createChanges()
        )
      );
    },

    earnXp(xp) {
      editProgress((current, { now, writeId }) => {
        const session = {
          id: writeId,
          kind: "flash",
          chapterId: null,
          correct: xp,
          total: xp,
          usedHelp: false,
          startedAt: now,
        } as const;
        return createChanges({ logs: [createSessionLog(current, session, now)] });
      });
    },

    async relaunch() {
      await repository.flush();
      return createSyncDevice({ api, getTime, storage, tokenStore, createId });
    },
  };
}
