import AsyncStorage from "@react-native-async-storage/async-storage/jest/async-storage-mock";

import { FakeKeyValueStore } from "@/dev/fakes/FakeKeyValueStore";
import { createChanges, listCards } from "@/domain/progress";
import { buildCard, buildCards, buildProgress } from "@/domain/progress/__tests__/builders";

import { ProgressRepository, StorageWriteError } from "..";
import { account, mixedChanges, openRepository, readStoredState } from "./fixtures";

let store: FakeKeyValueStore;
let repository: ProgressRepository;

beforeEach(async () => {
  store = new FakeKeyValueStore();
  repository = await openRepository(store);
});

describe("load", () => {
  test("returns empty progress in the default language on a fresh install and writes nothing", async () => {
    const progress = await new ProgressRepository(store, "de").load();

    expect(progress.settings.language.value).toBe("de");
    expect(store.entries.size).toBe(0);
  });

  test("returns what was saved through AsyncStorage's own mock", async () => {
    await (await openRepository(AsyncStorage)).save(mixedChanges);

    expect((await openRepository(AsyncStorage)).getProgress()).toEqual(buildProgress(mixedChanges));
  });

  test("reads format version 1", async () => {
    store.entries.set("progress/manifest", '{"formatVersion":1,"generation":3}');
    store.entries.set(
      "progress/3/profile",
      '{"account":{"userId":"livia","revision":7,"syncEpoch":2},"settings":[{"key":"sound","value":false,"updatedAt":5,"writeId":"a"}],"purchases":[],"unsentIds":{"settings":["sound"]}}'
    );

    expect(await readStoredState(store)).toMatchObject({
      account: { userId: "livia", revision: 7, syncEpoch: 2 },
      unsent: { settings: [{ key: "sound", value: false }] },
    });
  });

  test("succeeds on a retry after a failed read", async () => {
    await repository.save(mixedChanges);
    const restarted = new ProgressRepository(store, "en");

    store.failReads = true;
    await expect(restarted.load()).rejects.toMatchObject({
      name: "StorageReadError",
      reason: "unavailable",
    });
    store.failReads = false;

    expect(await restarted.load()).toEqual(buildProgress(mixedChanges));
  });

  test.each([
    ["progress/manifest", '{"formatVersion":2}', "newerFormat"],
    ["progress/manifest", '{"formatVersion":1}', "corrupt"],
    ["progress/manifest", "", "corrupt"],
    ["progress/manifest", null, "corrupt"],
    ["progress/1/journal", '{"answers":', "corrupt"],
    ["progress/1/chapter/1", '{"cards":[{"id":"am', "corrupt"],
    ["progress/1/chapter/1", "null", "corrupt"],
    ["progress/1/chapter/1", "{}", "corrupt"],
    ["progress/1/chapter/1", '{"cards":[null],"unsentIds":{}}', "corrupt"],
    ["progress/1/logs/2027-03", '{"logs":[{"id":"a"}],"unsentIds":{}}', "corrupt"],
    ["progress/1/profile", '{"account":"livia","unsentIds":{}}', "corrupt"],
  ])("rejects %s = %j as %s and then refuses every write", async (key, value, reason) => {
    await repository.save(mixedChanges);
    if (value === null) {
      store.entries.delete(key);
    } else {
      store.entries.set(key, value);
    }
    const expectedEntries = new Map(store.entries);
    const restarted = new ProgressRepository(store, "en");

    await expect(restarted.load()).rejects.toMatchObject({ name: "StorageReadError", reason });
    await expect(restarted.save(mixedChanges)).rejects.toThrow("before load() succeeded");
    await expect(restarted.clear()).rejects.toThrow("before load() succeeded");
    expect(store.entries).toEqual(expectedEntries);
  });
});

describe("save", () => {
  test("changes memory before the write completes", async () => {
    const saved = repository.save(mixedChanges);

    expect(repository.getProgress().settings.displayName.value).toBe("Livia");
    await saved;
  });

  test("shards cards by chapter and logs by month", async () => {
    await repository.save(mixedChanges);

    expect(new Set(store.entries.keys())).toEqual(
      new Set([
        "progress/1/answers",
        "progress/1/chapter/1",
        "progress/1/chapter/2",
        "progress/1/logs/2027-03",
        "progress/1/profile",
        "progress/manifest",
      ])
    );
  });

  test("writes only the journal and the changed shard", async () => {
    await repository.save(mixedChanges);
    const setItem = jest.spyOn(store, "setItem");

    await repository.save(createChanges({ cards: [buildCard({ id: "via", chapterId: 2 })] }));

    expect(setItem.mock.calls.map(([key]) => key)).toEqual([
      "progress/1/journal",
      "progress/1/chapter/2",
    ]);
  });

  test("stores one card after its target moves to another chapter", async () => {
    const movedCard = buildCard({ chapterId: 5, updatedAt: 200, writeId: "b" });
    await repository.save(createChanges({ cards: [buildCard()] }));

    await repository.save(createChanges({ cards: [movedCard] }));

    expect(listCards((await readStoredState(store)).progress)).toEqual([movedCard]);
  });

  test("writes no value above 500,000 characters for a change of 4,500 cards", async () => {
    const cards = buildCards(4_500).map((card, index) => ({ ...card, chapterId: index % 104 }));
    const setItem = jest.spyOn(store, "setItem");

    await repository.save(createChanges({ cards }));

    expect(Math.max(...setItem.mock.calls.map(([, value]) => value.length))).toBeLessThan(500_000);
    expect(listCards((await readStoredState(store)).progress)).toHaveLength(4_500);
  });

  test("holds a second write until a slow first write completes", async () => {
    await repository.save(mixedChanges);
    let secondSave = Promise.resolve();
    jest.spyOn(store, "setItem").mockImplementationOnce(async (key, value) => {
      secondSave = repository.save(
        createChanges({ cards: [buildCard({ lapses: 2, updatedAt: 300, writeId: "c" })] })
      );
      await new Promise((resolve) => setImmediate(resolve));
      store.entries.set(key, value);
    });

    await repository.save(
      createChanges({ cards: [buildCard({ lapses: 1, updatedAt: 200, writeId: "b" })] })
    );
    await secondSave;

    expect((await readStoredState(store)).progress.cardsByChapter[1].amare.lapses).toBe(2);
  });

  test("includes a failed write in the next save", async () => {
    store.failWrites = true;
    await expect(repository.save(createChanges({ cards: [buildCard()] }))).rejects.toThrow(
      StorageWriteError
    );
    store.failWrites = false;

    await repository.save(createChanges({ cards: [buildCard({ id: "rosa", chapterId: 2 })] }));

    expect(listCards((await readStoredState(store)).progress)).toMatchObject([
      { id: "amare" },
      { id: "rosa" },
    ]);
  });
});

describe("clear", () => {
  test("removes progress, account and queue, and keeps other keys", async () => {
    store.entries.set("league", "cached");
    await repository.replaceAll(buildProgress(mixedChanges), account, mixedChanges);

    await repository.clear();

    expect(await readStoredState(store)).toEqual({
      progress: buildProgress(),
      account: null,
      unsent: null,
    });
    expect([...store.entries.values()].join()).not.toMatch(/livia|amare/i);
    expect(store.entries.get("league")).toBe("cached");
  });

  test("discards a save that is still pending", async () => {
    await Promise.all([repository.save(mixedChanges), repository.clear()]);

    expect((await readStoredState(store)).progress).toEqual(buildProgress());
  });
});
