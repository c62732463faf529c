import { FakeKeyValueStore } from "@/dev/fakes/FakeKeyValueStore";
import { createChanges, listCards, listRecords } from "@/domain/progress";
import {
  buildCard,
  buildChapterProgress,
  buildLog,
  buildProgress,
} from "@/domain/progress/__tests__/builders";

import type { ProgressRepository } from "..";
import { account, mixedChanges, openRepository, readStoredState } from "./fixtures";

const editedCard = buildCard({ lapses: 1, updatedAt: 200, writeId: "b" });

let store: FakeKeyValueStore;
let repository: ProgressRepository;

beforeEach(async () => {
  store = new FakeKeyValueStore();
  repository = await openRepository(store);
});

describe("a guest", () => {
  test("has no queue", async () => {
    await repository.save(mixedChanges);

    expect([repository.countUnsentRecords(), repository.readSyncBatch(100)]).toEqual([0, null]);
  });

  test("queues every record except the answers on sign-up", async () => {
    await repository.save(mixedChanges);
    const progress = repository.getProgress();

    await repository.replaceAll(progress, account, listRecords(progress));

    expect((await readStoredState(store)).unsent).toEqual({ ...mixedChanges, answers: undefined });
  });
});

describe("with an account", () => {
  beforeEach(() => repository.replaceAll(buildProgress(), account));

  test("three sessions stay queued across a restart until they are acknowledged once", async () => {
    const logs = ["2027-03-31 10:00", "2027-04-01 10:00", "2027-04-01 11:00"].map((localTime) =>
      buildLog(localTime)
    );
    await repository.save(createChanges({ logs }));
    repository.readSyncBatch(100);

    const restarted = await openRepository(store);
    const batch = restarted.readSyncBatch(100)!;
    await restarted.acknowledgeSyncBatch(batch, batch.changes);

    expect(batch).toMatchObject({ userId: "livia", changes: { logs } });
    expect((await readStoredState(store)).unsent).toBeNull();
  });

  test("a record edited twice is sent once, in its last version", async () => {
    await repository.save(createChanges({ cards: [buildCard()] }));
    await repository.save(createChanges({ cards: [editedCard] }));

    expect(repository.readSyncBatch(100)?.changes.cards).toEqual([editedCard]);
  });

  test("a limited batch takes settings and logs first and leaves the rest queued", async () => {
    await repository.save(mixedChanges);

    const batch = repository.readSyncBatch(2)!;
    await repository.acknowledgeSyncBatch(batch, batch.changes);

    expect(batch.changes).toEqual({
      settings: mixedChanges.settings,
      logs: mixedChanges.logs,
      purchases: [],
      chapters: [],
      cards: [],
    });
    expect(repository.countUnsentRecords()).toBe(4);
  });

  test("an edit made during a request stays queued", async () => {
    await repository.save(mixedChanges);
    const batch = repository.readSyncBatch(100)!;

    await repository.save(createChanges({ cards: [editedCard] }));
    await repository.acknowledgeSyncBatch(batch, batch.changes);

    expect((await readStoredState(store)).unsent).toEqual({
      settings: [],
      logs: [],
      purchases: [],
      chapters: [],
      cards: [editedCard],
    });
  });

  test("the server's winning record is adopted and not queued", async () => {
    await repository.save(createChanges({ cards: [buildCard()] }));

    await repository.acknowledgeSyncBatch(repository.readSyncBatch(100)!, { cards: [editedCard] });

    const { progress, unsent } = await readStoredState(store);
    expect([listCards(progress), unsent]).toEqual([[editedCard], null]);
  });

  test("a record that the server rejects leaves the queue and stays on the device", async () => {
    await repository.save(createChanges({ cards: [editedCard] }));

    await repository.acknowledgeSyncBatch(repository.readSyncBatch(100)!, {});

    const { progress, unsent } = await readStoredState(store);
    expect([listCards(progress), unsent]).toEqual([[editedCard], null]);
  });

  test("a download stores its cursor and queues nothing", async () => {
    await repository.saveRemoteChanges(createChanges({ cards: [editedCard] }), {
      ...account,
      revision: 4,
    });

    expect(await readStoredState(store)).toEqual({
      progress: buildProgress({ cards: [editedCard] }),
      account: { userId: "livia", revision: 4, syncEpoch: 1 },
      unsent: null,
    });
  });

  test("an unsent chapter stays queued when a download merges into it", async () => {
    await repository.save(
      createChanges({ chapters: [buildChapterProgress({ targetScores: { a: 1 } })] })
    );

    await repository.saveRemoteChanges(
      createChanges({ chapters: [buildChapterProgress({ targetScores: { b: 2 } })] }),
      account
    );

    expect(repository.readSyncBatch(100)?.changes.chapters).toMatchObject([
      { targetScores: { a: 1, b: 2 } },
    ]);
  });

  test("late replies for the previous account do not reach the next one", async () => {
    await repository.save(mixedChanges);
    const batch = repository.readSyncBatch(100)!;
    const nextAccount = { ...account, userId: "marcus" };
    await repository.replaceAll(buildProgress(), nextAccount);

    await repository.acknowledgeSyncBatch(batch, batch.changes);
    await repository.saveRemoteChanges(batch.changes, account);

    expect(await readStoredState(store)).toEqual({
      progress: buildProgress(),
      account: nextAccount,
      unsent: null,
    });
  });
});
