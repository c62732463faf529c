import { FakeKeyValueStore } from "@/dev/fakes/FakeKeyValueStore";
import { createChanges, listRecords, mergeChanges } from "@/domain/progress";
import {
  buildCard,
  buildChapterProgress,
  buildLog,
  buildProgress,
} from "@/domain/progress/__tests__/builders";

import { type ProgressRepository, StorageWriteError } from "..";
import { account, mixedChanges, openRepository, readStoredState } from "./fixtures";

type Operation = (repository: ProgressRepository) => Promise<void>;

const sessionChanges = createChanges({
  cards: [
    buildCard({ lapses: 1, updatedAt: 200, writeId: "b" }),
    buildCard({ id: "rex", chapterId: 3 }),
  ],
  chapters: [buildChapterProgress({ chapterId: 8, bossPassed: true })],
  logs: [buildLog("2027-04-01 10:00")],
  answers: [{ skill: "form", correct: false }],
});
const otherProgress = buildProgress(sessionChanges);
const laterChanges = createChanges({ cards: [buildCard({ id: "via", chapterId: 9 })] });

const keepEmpty: Operation = async () => {};
const signUp: Operation = (repository) =>
  repository.replaceAll(buildProgress(mixedChanges), account, mixedChanges);
const saveLater: Operation = (repository) => repository.save(laterChanges);

/** Runs `operation` on copies of `initialStore`: once to its end, and once stopped at each write. */
async function interruptAtEachWrite(initialStore: FakeKeyValueStore, operation: Operation) {
  const interruptedRuns = [];
  for (let writeCount = 0; ; writeCount++) {
    const store = new FakeKeyValueStore(initialStore.entries);
    const repository = await openRepository(store);
    store.remainingWriteCount = writeCount;
    try {
      await operation(repository);
      expect(interruptedRuns.length).toBeGreaterThan(2);
      return { interruptedRuns, completedStore: store };
    } catch (error) {
      if (!(error instanceof StorageWriteError)) {
        throw error;
      }
      store.remainingWriteCount = Infinity;
      interruptedRuns.push({ store, repository });
    }
  }
}

async function expectAtomicWrite(initialStore: FakeKeyValueStore, operation: Operation) {
  const { interruptedRuns, completedStore } = await interruptAtEachWrite(initialStore, operation);
  const before = await readStoredState(initialStore);
  const after = await readStoredState(completedStore);

  expect(after).not.toEqual(before);
  for (const { store } of interruptedRuns) {
    expect([before, after]).toContainEqual(await readStoredState(store));
  }
  return { before, after };
}

describe.each<[string, Operation, Operation]>([
  ["the first save", keepEmpty, (repository) => repository.save(mixedChanges)],
  ["the first replaceAll", keepEmpty, signUp],
  ["save", signUp, (repository) => repository.save(sessionChanges)],
  [
    "replaceAll",
    signUp,
    (repository) =>
      repository.replaceAll(
        otherProgress,
        { ...account, userId: "marcus" },
        listRecords(otherProgress)
      ),
  ],
  ["clear", signUp, (repository) => repository.clear()],
  [
    "saveRemoteChanges",
    signUp,
    (repository) =>
      repository.saveRemoteChanges(listRecords(otherProgress), { ...account, revision: 9 }),
  ],
  [
    "acknowledgeSyncBatch",
    signUp,
    (repository) =>
      repository.acknowledgeSyncBatch(repository.readSyncBatch(100)!, {
        cards: sessionChanges.cards,
      }),
  ],
])("%s, interrupted at each write", (_, setUp, operation) => {
  let initialStore: FakeKeyValueStore;

  beforeEach(async () => {
    initialStore = new FakeKeyValueStore();
    await setUp(await openRepository(initialStore));
  });

  test("leaves the whole old state or the whole new state", async () => {
    await expectAtomicWrite(initialStore, operation);
  });

  test("loses nothing when the first save after the restart is interrupted too", async () => {
    const { interruptedRuns } = await interruptAtEachWrite(initialStore, operation);

    for (const { store } of interruptedRuns) {
      const { before, after } = await expectAtomicWrite(store, saveLater);
      expect(after.progress).toEqual(mergeChanges(before.progress, laterChanges));
    }
  });

  test("leaves one generation of keys after the next save", async () => {
    const { interruptedRuns } = await interruptAtEachWrite(initialStore, operation);

    for (const { store } of interruptedRuns) {
      await saveLater(await openRepository(store));
      const shardKeys = [...store.entries.keys()].filter((key) => key !== "progress/manifest");
      expect(new Set(shardKeys.map((key) => key.split("/")[1])).size).toBe(1);
    }
  });

  test("is completed by flush", async () => {
    const { interruptedRuns, completedStore } = await interruptAtEachWrite(initialStore, operation);

    for (const { store, repository } of interruptedRuns) {
      await repository.flush();
      expect(await readStoredState(store)).toEqual(await readStoredState(completedStore));
    }
  });
});

test("an interrupted retry keeps a generation whose manifest write took effect but rejected", async () => {
  const store = new FakeKeyValueStore();
  const repository = await openRepository(store);
  await signUp(repository);
  const setItem = jest.spyOn(store, "setItem").mockImplementation(async (key, value) => {
    store.entries.set(key, value);
    if (key === "progress/manifest") {
      throw new Error("Simulated failure after the write");
    }
  });
  await expect(repository.replaceAll(otherProgress, null)).rejects.toThrow(StorageWriteError);
  setItem.mockRestore();

  store.remainingWriteCount = 2;
  await expect(repository.flush()).rejects.toThrow(StorageWriteError);

  expect((await readStoredState(store)).progress).toEqual(otherProgress);
});
