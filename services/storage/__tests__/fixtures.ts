import { FakeKeyValueStore } from "@/dev/fakes/FakeKeyValueStore";
import { createChanges } from "@/domain/progress";
import {
  buildCard,
  buildChapterProgress,
  buildLog,
  buildPurchase,
} from "@/domain/progress/__tests__/builders";

import { type KeyValueStore, ProgressRepository } from "..";

export const account = { userId: "livia", revision: 0, syncEpoch: 1 };

/** Six synced records and one answer, in five shards. */
export const mixedChanges = createChanges({
  settings: [{ key: "displayName", value: "Livia", updatedAt: 100, writeId: "a" }],
  cards: [buildCard(), buildCard({ id: "rosa", chapterId: 2 })],
  chapters: [buildChapterProgress({ targetScores: { amare: 1 } })],
  logs: [buildLog("2027-03-01 10:00")],
  purchases: [buildPurchase("2027-03-01 11:00")],
  answers: [{ skill: "vocab", correct: true }],
});

export async function openRepository(store: KeyValueStore) {
  const repository = new ProgressRepository(store, "en");
  await repository.load();
  return repository;
}

/** Returns what the next launch would find in `store`. */
export async function readStoredState(store: FakeKeyValueStore) {
  const repository = await openRepository(new FakeKeyValueStore(store.entries));
  return {
    progress: repository.getProgress(),
    account: repository.getAccount(),
    unsent: repository.readSyncBatch(Infinity)?.changes ?? null,
  };
}
